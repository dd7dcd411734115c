/** Tasks of the inspection process. Each imports its decoder on demand, so a PDF never loads the image libraries. */
import {Console} from 'node:console';
import {readFile, writeFile} from 'node:fs/promises';

// The decoders print diagnostics with console.log, and stdout carries the server's JSON log.
globalThis.console = new Console(process.stderr);

const PREVIEW_OPTIONS = {maxEdgePixels: 1600, quality: 80};

/** V8 would let the buffers of earlier tasks accumulate to about 64 MB before it collects them. */
function readInput(filePath) {
  globalThis.gc();
  return readFile(filePath);
}

export async function checkPdf({filePath}) {
  const {loadPdf} = await import('./loadPdf.js');
  await loadPdf(await readInput(filePath));
}

export async function writePreview({filePath, mimeType, previewPath}) {
  const {convertToJpeg} = await import('./convertToJpeg.js');
  await writeFile(previewPath, await convertToJpeg(await readInput(filePath), {mimeType, ...PREVIEW_OPTIONS}));
}
