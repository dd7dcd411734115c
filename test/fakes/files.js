import {Buffer, File} from 'node:buffer';

function validatePath(path) {
  if (!/^(documents|cache)\//.test(path) || path.split('/').includes('..')) {
    throw new Error(`path must be inside documents/ or cache/, got "${path}"`);
  }
}

/**
 * An in-memory file system. After `setFull(true)` writes reject.
 * `download` calls the global `fetch`, or the function given to `setFetch`.
 */
export function createFakeFiles() {
  const contents = new Map();
  let isFull = false;
  let fetchResponse = (url, options) => fetch(url, options);

  function readBytes(path) {
    validatePath(path);
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return contents.get(path);
  }

  function writeBytes(path, bytes) {
    validatePath(path);
    if (isFull) {
      throw new Error(`ENOSPC: no space left for "${path}"`);
    }
    contents.set(path, Buffer.from(bytes));
  }

  function findPaths(path) {
    validatePath(path);
    const directoryPrefix = path.endsWith('/') ? path : `${path}/`;
    return [...contents.keys()].filter(candidate => candidate === path || candidate.startsWith(directoryPrefix));
  }

  return {
    copy: async (sourcePath, targetPath) => writeBytes(targetPath, readBytes(sourcePath)),
    remove: async path => findPaths(path).forEach(foundPath => contents.delete(foundPath)),
    exists: async path => findPaths(path).length > 0,
    readBase64: async path => readBytes(path).toString('base64'),
    writeBase64: async (path, base64) => writeBytes(path, Buffer.from(base64, 'base64')),
    writeText: async (path, text) => writeBytes(path, text),
    async getUri(path) {
      validatePath(path);
      return `file:///${path}`;
    },
    getUploadPart: async ({path, fileName, mimeType}) => new File([readBytes(path)], fileName, {type: mimeType}),
    async download({url, headers, path, onProgress, signal}) {
      const response = await fetchResponse(url, {headers, signal});
      const bytes = await response.arrayBuffer();
      if (response.status === 200) {
        writeBytes(path, new Uint8Array(bytes));
        onProgress?.(1);
      }
      return {status: response.status};
    },

    readBytes,
    writeBytes,
    listPaths: () => [...contents.keys()].sort(),
    setFull(value) {
      isFull = value;
    },
    setFetch(implementation) {
      fetchResponse = implementation;
    },
  };
}
