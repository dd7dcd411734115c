import {Readable} from 'node:stream';
import contentDisposition from 'content-disposition';
import {createNotFoundError} from '../http/ApiError.js';
import {isMissingFileError} from './isMissingFileError.js';

/** A file is missing when its record was deleted a moment ago, or when storage has lost it. */
async function openStoredFile({storage, logger}, fileKey) {
  try {
    return await storage.openFile(fileKey);
  } catch (error) {
    if (!isMissingFileError(error)) {
      throw error;
    }
    logger.error({fileKey}, 'stored file is missing');
    throw createNotFoundError();
  }
}

/** Streams the stored file `fileKey` as a download that no browser renders and no cache keeps. */
export async function createFileResponse(dependencies, request, {fileKey, fileName, mimeType}) {
  const {stream, sizeBytes} = await openStoredFile(dependencies, fileKey);
  const headers = {
    'Content-Type': mimeType,
    'Content-Length': String(sizeBytes),
    'Content-Disposition': contentDisposition(fileName, {fallback: fileName.replace(/[^ -~]/gu, '_')}),
    'Cache-Control': 'private, no-store',
    'X-Content-Type-Options': 'nosniff',
  };
  // Nothing reads or cancels the body of a HEAD request or of a closed connection, so the file would stay open.
  if (request.method === 'HEAD' || request.signal.aborted) {
    stream.destroy();
    return new Response(null, {headers});
  }
  return new Response(Readable.toWeb(stream), {headers});
}
