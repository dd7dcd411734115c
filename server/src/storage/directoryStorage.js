import {access, copyFile, mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';

const DIRECTORY_OPTIONS = {recursive: true, mode: 0o700};

async function flushToDisk(filePath) {
  const fileHandle = await open(filePath, 'r+');
  try {
    await fileHandle.sync();
  } finally {
    await fileHandle.close();
  }
}

/** @returns {Promise<import('./createStorage.js').Storage>} */
export async function createDirectoryStorage(directory) {
  await mkdir(directory, DIRECTORY_OPTIONS);

  /** With its volume unmounted, every file would count as missing or deleted, and new ones would go to another disk. */
  async function resolveKey(key) {
    await access(directory).catch(cause => {
      throw new Error(`directory ${directory} is not accessible`, {cause});
    });
    return path.join(directory, key);
  }

  return {
    async putFile(key, sourcePath) {
      const targetPath = await resolveKey(key);
      await mkdir(path.dirname(targetPath), DIRECTORY_OPTIONS);
      await copyFile(sourcePath, targetPath);
      await flushToDisk(targetPath);
    },

    async openFile(key) {
      const fileHandle = await open(await resolveKey(key));
      const {size} = await fileHandle.stat();
      return {stream: fileHandle.createReadStream(), sizeBytes: size};
    },

    async deleteFile(key) {
      await rm(await resolveKey(key), {force: true});
    },
  };
}
