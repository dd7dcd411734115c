import {writeFile} from 'node:fs/promises';

export function serializeDocument(document) {
  // Object streams are deflated in JavaScript, for a saving that is negligible beside the images.
  return document.save({useObjectStreams: false, objectsPerTick: Infinity});
}

/** @returns {Promise<import('./planParts.js').Source>} */
export async function saveDocument(document, path) {
  const bytes = await serializeDocument(document);
  await writeFile(path, bytes);
  return {path, pageCount: document.getPageCount(), sizeBytes: bytes.length};
}
