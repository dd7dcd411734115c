/** Tasks of the assembly process. */
import {Console} from 'node:console';
import {readFile} from 'node:fs/promises';
import {constants, setPriority} from 'node:os';
import {loadPdf} from '../files/loadPdf.js';
import {convertPdf} from './pdf/convertPdf.js';
import {saveDocument} from './pdf/saveDocument.js';

export {writeParts} from './pdf/writeParts.js';

// The decoders print diagnostics with console.log, and stdout carries the server's JSON log.
globalThis.console = new Console(process.stderr);
// Requests get the CPU first.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

export async function prepareSummary({inputPath, outputPath}) {
  return saveDocument(await loadPdf(await readFile(inputPath)), outputPath);
}

/** Writes the evidence file at `inputPath` as a PDF of A4 pages. */
export async function prepareEvidence({inputPath, mimeType, outputPath}) {
  const bytes = await readFile(inputPath);
  if (mimeType === 'application/pdf') {
    return saveDocument(await convertPdf(bytes), outputPath);
  }
  // Imported on demand, so that an export of PDFs does not load the image libraries.
  const {convertImage} = await import('./pdf/convertImage.js');
  return saveDocument(await convertImage(bytes, mimeType), outputPath);
}
