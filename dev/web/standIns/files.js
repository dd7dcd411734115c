import * as idb from 'idb-keyval';
import {createHttpClient} from './network';
import {assertFreeSpace} from './storage';

const DOWNLOAD_TIMEOUT_MS = 120000;
const store = idb.createStore('cuspid-files', 'files');
const httpClient = createHttpClient();

export async function readBlob(path) {
  const blob = await idb.get(path, store);
  if (!blob) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return blob;
}

export async function writeBlob(path, blob) {
  if (!/^(documents|cache)\//.test(path)) {
    throw new Error(`path must start with documents/ or cache/, received ${path}`);
  }
  assertFreeSpace();
  await idb.set(path, blob, store);
}

/** Lists the file at `path`, or the files below it when it is a directory. */
async function listPaths(path) {
  const directoryPrefix = path.endsWith('/') ? path : `${path}/`;
  return (await idb.keys(store)).filter(key => key === path || key.startsWith(directoryPrefix));
}

function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function decodeBase64(base64) {
  return (await fetch(`data:application/octet-stream;base64,${base64}`)).blob();
}

export const files = {
  copy: async (sourcePath, targetPath) => writeBlob(targetPath, await readBlob(sourcePath)),
  remove: async path => idb.delMany(await listPaths(path), store),
  exists: async path => (await listPaths(path)).length > 0,
  readBase64: async path => encodeBase64(await readBlob(path)),
  writeBase64: async (path, base64) => writeBlob(path, await decodeBase64(base64)),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  getUploadPart: async ({path, fileName, mimeType}) => new File([await readBlob(path)], fileName, {type: mimeType}),
  async download({url, headers, path, onProgress, signal}) {
    const {status, data} = await httpClient.get(url, {
      headers,
      signal,
      responseType: 'blob',
      timeout: DOWNLOAD_TIMEOUT_MS,
      validateStatus: null,
      onDownloadProgress: ({progress}) => progress !== undefined && onProgress?.(progress),
    });
    if (status === 200) {
      await writeBlob(path, data);
    }
    return {status};
  },
};
