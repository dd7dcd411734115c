import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {ParseSpeeds, PDFDocument, PDFPage} from '@cantoo/pdf-lib';
import {createCopier} from './createCopier.js';
import {createIndex} from './createIndex.js';
import {listPages, planParts} from './planParts.js';
import {saveDocument, serializeDocument} from './saveDocument.js';
import {stampEvidencePage, stampIndexPage} from './stampPages.js';
import {strings} from './strings.js';

/** Parts are planned with provisional page and part numbers, so the final ones need a little room. */
const INITIAL_HEADROOM_BYTES = 5000;
const PROVISIONAL_PART_NUMBERS = {partNumber: 1, partCount: 2};

/** Returns a function that appends one page of `source` to `document`. */
async function openSource(source, document) {
  const sourceDocument = await PDFDocument.load(await readFile(source.path), {parseSpeed: ParseSpeeds.Fastest});
  const copy = createCopier(sourceDocument, document);
  return pageIndex => {
    const node = copy(sourceDocument.getPage(pageIndex).node);
    return document.addPage(PDFPage.of(node, document.context.register(node), document));
  };
}

async function createPart(details, pages, partNumbers) {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(strings.documentTitle(details, partNumbers), {showInWindowTitleBar: true});
  document.setAuthor(details.practitioner.fullName ?? '');
  document.setCreator('Cuspid');
  document.setLanguage('en-AU');
  let appendPage;
  for (const [index, {source, pageIndex}] of pages.entries()) {
    if (source !== pages[index - 1]?.source) {
      appendPage = await openSource(source, document);
    }
    const page = appendPage(pageIndex);
    const position = {...partNumbers, pageNumber: index + 1};
    if (source.kind === 'index') {
      await stampIndexPage(page, {details, position});
    } else if (source.kind === 'evidence') {
      await stampEvidencePage(page, {details, position, file: source, pageIndex});
    }
  }
  return document;
}

/** Writes the index for the division of pages in `parts`. */
async function writeIndex({details, files, directory}, parts) {
  const locationsByPath = new Map();
  parts.forEach((pages, partIndex) =>
    pages.forEach(({source}, index) => {
      const position = {partNumber: partIndex + 1, pageNumber: index + 1};
      locationsByPath.set(source.path, {first: locationsByPath.get(source.path)?.first ?? position, last: position});
    }),
  );
  const indexedFiles = files.map(file => ({...file, location: locationsByPath.get(file.path)}));
  const document = await createIndex({details, files: indexedFiles, partCount: parts.length});
  return saveDocument(document, path.join(directory, 'index.pdf'));
}

/**
 * Writes the summary, the index and the evidence as parts under `maxPartBytes`, with one part in memory at a time.
 * @param {object} task.details `{cycle, practitioner}`.
 * @param {import('./planParts.js').Source} task.summary
 * @param {object[]} task.files In order. Each has an `omissionReason`, or is also a Source.
 * @returns {Promise<{path: string, pageCount: number, sizeBytes: number, oversizedEvidenceId: string | null}[]>}
 */
export async function writeParts(task, headroomBytes = INITIAL_HEADROOM_BYTES) {
  const {details, summary, files, directory, maxPartBytes} = task;
  const evidence = files.filter(file => !file.omissionReason).map(file => ({...file, kind: 'evidence'}));
  const index = {...(await writeIndex(task, [listPages(evidence)])), kind: 'index'};
  const measurePart = async pages =>
    (await serializeDocument(await createPart(details, pages, PROVISIONAL_PART_NUMBERS))).length;
  const plan = await planParts([summary, index, ...evidence], maxPartBytes - headroomBytes, measurePart);
  await writeIndex(task, plan);

  const parts = [];
  for (const [partIndex, pages] of plan.entries()) {
    const document = await createPart(details, pages, {partNumber: partIndex + 1, partCount: plan.length});
    const part = await saveDocument(document, path.join(directory, `part-${partIndex + 1}.pdf`));
    const isOversized = part.sizeBytes >= maxPartBytes;
    if (isOversized && pages.length > 1) {
      return writeParts(task, headroomBytes * 2);
    }
    parts.push({...part, oversizedEvidenceId: isOversized ? (pages[0].source.evidenceId ?? null) : null});
  }
  return parts;
}
