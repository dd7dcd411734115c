import {ParseSpeeds, PDFDocument} from '@cantoo/pdf-lib';
import {InvalidFileError} from './InvalidFileError.js';

/**
 * The parser accepts a file that is cut between two objects, so completeness is checked here. Padding may follow the
 * last end-of-file marker; an object after it means that the marker belongs to an earlier section of a truncated file.
 */
function isTruncated(bytes) {
  const markerIndex = bytes.lastIndexOf('%%EOF');
  return markerIndex === -1 || bytes.includes(' 0 obj', markerIndex);
}

/**
 * Parses the Buffer `bytes`, decrypting a PDF that has only an owner password. Blocks the calling thread.
 * @throws {InvalidFileError} `pdf_damaged` or `pdf_password_protected`.
 */
export async function loadPdf(bytes) {
  if (isTruncated(bytes)) {
    throw new InvalidFileError('pdf_damaged', 'file is a truncated PDF: it does not end with %%EOF');
  }
  try {
    const document = await PDFDocument.load(bytes, {password: '', parseSpeed: ParseSpeeds.Fastest});
    if (document.getPageCount() === 0) {
      throw new Error('page count is 0');
    }
    return document;
  } catch (error) {
    throw /password|encryption/i.test(error.message)
      ? new InvalidFileError('pdf_password_protected', 'file is a PDF that requires a password to open')
      : new InvalidFileError('pdf_damaged', `file is not a readable PDF: ${error.message}`);
  }
}
