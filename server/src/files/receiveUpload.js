import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import busboy from 'busboy';
import {ApiError, createValidationError} from '../http/ApiError.js';

/** The allowance for boundaries and part headers. */
const MAX_OVERHEAD_BYTES = 448 * 1024;
const DEFAULT_MAX_FIELD_BYTES = 64 * 1024;

function createParser(request, {maxFileBytes, maxFieldBytes}) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (!/^multipart\/form-data\s*;.*boundary=/i.test(contentType) || !request.body) {
    throw new ApiError(415, 'unsupported_media_type', {message: 'body must be multipart/form-data with a boundary'});
  }
  // busboy reports a file as truncated once it reaches `fileSize`, even when it ends exactly there.
  const limits = {files: 1, fileSize: maxFileBytes + 1, fieldSize: maxFieldBytes};
  return busboy({headers: {'content-type': contentType}, defParamCharset: 'utf8', limits});
}

function createSizeError(maxFileBytes) {
  return new ApiError(413, 'file_too_large', {message: `file must be at most ${maxFileBytes} bytes`});
}

/** Counts the bytes as they arrive, since a chunked request declares no length. */
async function* readBody(request, {maxFileBytes, maxFieldBytes}) {
  let byteCount = 0;
  // Cancelling the body would close the connection before the refusal is sent.
  for await (const chunk of request.body.values({preventCancel: true})) {
    byteCount += chunk.length;
    if (byteCount > maxFileBytes + maxFieldBytes + MAX_OVERHEAD_BYTES) {
      throw createSizeError(maxFileBytes);
    }
    yield chunk;
  }
}

/**
 * Streams the part named `file` of the multipart `request` into `directory`.
 * @returns {Promise<{fields: Record<string, string>, file: {path: string, name: string, sizeBytes: number}}>}
 */
export async function receiveUpload(request, {directory, maxFileBytes, maxFieldBytes = DEFAULT_MAX_FIELD_BYTES}) {
  const limits = {maxFileBytes, maxFieldBytes};
  const fields = new Map();
  let filePart;
  let writeError;

  function writeFilePart(parser, fieldName, stream, {filename = ''}) {
    const output = createWriteStream(path.join(directory, 'upload'));
    // A failure of `output` alone, such as a full disk, is the server's fault and not the request's.
    output.on('error', error => {
      writeError = error.syscall ? error : undefined;
    });
    const completion = pipeline(stream, output).catch(error => parser.destroy(error));
    filePart = {fieldName, filename, stream, output, completion};
  }

  try {
    const parser = createParser(request, limits);
    parser.on('field', (name, value) => fields.set(name, value));
    parser.on('file', (...part) => writeFilePart(parser, ...part));
    parser.on('filesLimit', () => parser.emit('error', createValidationError({file: 'body must hold only one file'})));
    await pipeline(Readable.from(readBody(request, limits), {objectMode: false}), parser);
  } catch (error) {
    await filePart?.completion;
    throw error instanceof ApiError
      ? error
      : (writeError ?? new ApiError(400, 'malformed_request', {message: `invalid multipart body: ${error.message}`}));
  }

  await filePart?.completion;
  if (writeError) {
    throw writeError;
  }
  if (filePart?.fieldName !== 'file') {
    throw createValidationError({file: 'file is required'});
  }
  if (filePart.stream.truncated) {
    throw createSizeError(maxFileBytes);
  }
  const {filename, output} = filePart;
  return {
    fields: Object.fromEntries(fields),
    file: {path: output.path, name: filename, sizeBytes: output.bytesWritten},
  };
}
