import {getDeviceState} from '../deviceState';
import {files} from './files';

async function downloadFile(path) {
  if (!path.startsWith('cache/')) {
    throw new Error(`a shared path must start with cache/, received ${path}`);
  }
  const anchor = document.createElement('a');
  anchor.href = await files.getUri(path);
  anchor.download = path.split('/').at(-1);
  anchor.click();
}

export const share = {
  async shareFiles({paths}) {
    const {shareResult} = getDeviceState();
    if (shareResult === 'shared') {
      await Promise.all(paths.map(downloadFile));
    }
    return shareResult;
  },
};
