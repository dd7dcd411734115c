import {fromByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';

import {download} from './download';
import {copyFile, getFileUri, removeIfExists, resolvePath, writeAtomically} from './fileSystem';

const {fs} = BlobUtil;

function writeBase64(path, base64) {
  return writeAtomically(path, temporaryPath => fs.writeFile(temporaryPath, base64, 'base64'));
}

export const files = {
  copy: async (sourcePath, targetPath) => copyFile(resolvePath(sourcePath), targetPath),
  remove: async path => removeIfExists(resolvePath(path)),
  exists: async path => fs.exists(resolvePath(path)),
  readBase64: async path => fs.readFile(resolvePath(path), 'base64'),
  writeBase64,
  // Encoded here, because iOS drops a leading byte order mark from a string that crosses into native code.
  writeText: (path, text) => writeBase64(path, fromByteArray(new TextEncoder().encode(text))),
  getUri: async path => getFileUri(path),
  async getUploadPart({path, fileName, mimeType}) {
    // React Native reports an unreadable part as a network error, which would be retried as one.
    if (!(await fs.exists(resolvePath(path)))) {
      throw new Error(`No file to upload at path "${path}"`);
    }
    return {uri: getFileUri(path), name: fileName, type: mimeType};
  },
  download,
};
