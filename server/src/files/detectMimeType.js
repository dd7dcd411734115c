import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {EVIDENCE_MIME_TYPES} from 'cpd-rules';
import {fileTypeFromBuffer} from 'file-type';
import {InvalidFileError} from './InvalidFileError.js';

const HEADER_BYTES = 4096;
// Some certificate generators print whitespace or a warning first. PDF readers look this far for the header.
const PDF_HEADER_SEARCH_BYTES = 1024;
const MIME_TYPE_ALIASES = {
  'image/apng': 'image/png',
  'image/heif': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif-sequence': 'image/heic',
};

/**
 * Returns the type of the file at `filePath` from its first bytes; its name and declared type are never consulted.
 * @throws {InvalidFileError} `unsupported_file_type`.
 */
export async function detectMimeType(filePath) {
  const header = await buffer(createReadStream(filePath, {end: HEADER_BYTES - 1}));
  const hasPdfHeader = header.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
  const detectedType = (await fileTypeFromBuffer(header))?.mime ?? (hasPdfHeader ? 'application/pdf' : undefined);
  const mimeType = MIME_TYPE_ALIASES[detectedType] ?? detectedType;
  if (!EVIDENCE_MIME_TYPES.includes(mimeType)) {
    const message = `file must be one of ${EVIDENCE_MIME_TYPES.join(', ')}, received ${mimeType ?? 'an unknown type'}`;
    throw new InvalidFileError('unsupported_file_type', message);
  }
  return mimeType;
}
