import BlobUtil from 'react-native-blob-util';

import {getSizeBytes, writeAtomically} from './fileSystem';

export const STALL_TIMEOUT_MS = 30000;

class UnexpectedStatusError extends Error {
  constructor(status) {
    super(`Download answered status ${status}`);
    this.status = status;
  }
}

/** The library sets no read timeout on an Android file download, so a stall is detected here. */
async function fetchToFile({url, headers, absolutePath, onProgress, signal}) {
  if (signal?.aborted) {
    throw new Error('Download aborted before it started');
  }
  const task = BlobUtil.config({path: absolutePath}).fetch('GET', url, headers);
  const cancelTask = () => task.cancel();
  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', cancelTask);
  task.progress((receivedBytes, totalBytes) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
    if (totalBytes > 0) {
      onProgress?.(receivedBytes / totalBytes);
    }
  });
  try {
    return (await task).info();
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

function getHeader(headers, lowerCaseName) {
  return Object.entries(headers).find(([name]) => name.toLowerCase() === lowerCaseName)?.[1];
}

/** On iOS the library ignores write errors, so a full disk shows only as a short file. */
async function verifyLength(absolutePath, headers) {
  const contentLength = getHeader(headers, 'content-length');
  if (contentLength === undefined || getHeader(headers, 'content-encoding')) {
    return;
  }
  const sizeBytes = await getSizeBytes(absolutePath);
  if (sizeBytes !== Number(contentLength)) {
    throw new Error(`Download has ${sizeBytes} bytes, expected ${contentLength}`);
  }
}

export async function download({path, ...request}) {
  try {
    await writeAtomically(path, async absolutePath => {
      const {status, headers} = await fetchToFile({...request, absolutePath});
      if (status !== 200) {
        throw new UnexpectedStatusError(status);
      }
      await verifyLength(absolutePath, headers);
    });
    return {status: 200};
  } catch (error) {
    if (error instanceof UnexpectedStatusError) {
      return {status: error.status};
    }
    throw error;
  }
}
