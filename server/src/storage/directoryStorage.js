import {copyFile, mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';

async function flushToDisk(filePath) {
  const fileHandle = await open(filePath, 'r+');
  try {
    await fileHandle.sync();
  } finally {
    await fileHandle.close();
  }
}

/** @returns {import('./createStorage.js').Storage} */
export function createDirectoryStorage(directory) {
  return {
    async putFile(key, sourcePath) {
      const targetPath = path.join(directory, key);
      await mkdir(path.dirname(targetPath), {recursive: true, mode: 0o700});
      await copyFile(sourcePath, targetPath);
      await flushToDisk(targetPath);
    },

    async openFile(key) {
      const fileHandle = await open(path.join(directory, key));
      const {size} = await fileHandle.stat();
      return {stream: fileHandle.createReadStream(), sizeBytes: size};
    },

    async deleteFile(key) {
      await rm(path.join(directory, key), {force: true});
    },
  };
}
