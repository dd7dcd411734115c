import Share from 'react-native-share';

import {getFileUri} from './fileSystem';

export const share = {
  async shareFiles({paths, mimeType, title}) {
    const unshareablePath = paths.find(path => !path.startsWith('cache/'));
    if (unshareablePath) {
      throw new Error(`Android shares only paths under cache/, received "${unshareablePath}"`);
    }
    const urls = paths.map(getFileUri);
    const {success} = await Share.open({
      // `urls` makes Android send ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
