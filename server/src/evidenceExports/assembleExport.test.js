import {readFile} from 'node:fs/promises';
import {beforeAll, describe, expect, it} from 'vitest';
import {buildMixedEvidence} from '../../test/fixtures/mixedEvidence.js';
import {readPdfPages} from '../../test/readPdf.js';
import {setUpTestContext} from '../../test/testContext.js';
import {startTestExport} from '../../test/testExport.js';
import {createTestActivity, createTestEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {withTemporaryDirectory} from '../files/temporaryDirectory.js';
import {assembleExport} from './assembleExport.js';
import {EVIDENCE_MARGINS} from './pdf/pageLayout.js';

// The images and the limit are both scaled down, so that the 12-page scans still span parts.
const IMAGE_SCALE = 0.15;
const MAX_PART_BYTES = 200_000;
const FILE_COUNT = 30;
const SUMMARY_PAGE_COUNT = 2;
const ASSEMBLY_TIMEOUT_MS = 120_000;

const context = setUpTestContext();

/** Gives each file an activity of its own, with the even numbers 2, 4, 6 and so on. */
async function assembleFiles(files) {
  const {client} = await createTestUser(context);
  const activities = [];
  for (const [index, {bytes, fileName}] of files.entries()) {
    const activity = await createTestActivity(client);
    const evidence = [await createTestEvidence(client, activity, {bytes, fileName})];
    activities.push({...activity, number: 2 * (index + 1), evidence});
  }
  await startTestExport(client, activities, {summaryPageCount: SUMMARY_PAGE_COUNT});
  const evidenceExport = await context.db.selectFrom('evidenceExports').selectAll().executeTakeFirst();
  return withTemporaryDirectory(async directory => {
    const options = {directory, signal: new AbortController().signal, onProgress() {}, maxPartBytes: MAX_PART_BYTES};
    const {parts} = await assembleExport(context.dependencies, evidenceExport, options);
    return Promise.all(parts.map(part => readFile(part.path)));
  });
}

function hasInk({width, height, getPixel}) {
  const y = (height - EVIDENCE_MARGINS.top + EVIDENCE_MARGINS.bottom) / 2;
  return Array.from({length: width / 2}, (_, index) => getPixel(2 * index, y)).some(pixel => Math.min(...pixel) < 180);
}

function formatLocation([first, ...others]) {
  const last = others.at(-1);
  if (!last) {
    return `Part ${first.partNumber}, page ${first.pageNumber}`;
  }
  return first.partNumber === last.partNumber
    ? `Part ${first.partNumber}, pages ${first.pageNumber}–${last.pageNumber}`
    : `Part ${first.partNumber}, page ${first.pageNumber} to part ${last.partNumber}, page ${last.pageNumber}`;
}

describe('an export of mixed files', () => {
  let files;
  let parts;
  let pages;
  const listPagesOfFile = index => pages.filter(page => page.text.includes(`Activity ${2 * (index + 1)} `));

  beforeAll(async () => {
    files = await buildMixedEvidence({fileCount: FILE_COUNT, scale: IMAGE_SCALE});
    parts = await assembleFiles(files);
    const partPages = await Promise.all(parts.map(bytes => readPdfPages(bytes, {renderScale: 0.25})));
    pages = partPages.flatMap((list, partIndex) =>
      list.map((page, pageIndex) => ({...page, partNumber: partIndex + 1, pageNumber: pageIndex + 1})),
    );
  }, ASSEMBLY_TIMEOUT_MS);

  it('has every part under the limit', () => {
    expect(Math.max(...parts.map(bytes => bytes.length))).toBeLessThan(MAX_PART_BYTES);
  });

  it('starts with the summary, then an index of two pages', () => {
    expect(pages.slice(0, 4).map(page => page.text.split('\n')[0])).toEqual([
      'CPD summary, page 1',
      'CPD summary, page 2',
      'Index of evidence',
      'No. Activity and files Where to find it',
    ]);
  });

  it('labels every page of every file with its activity number', () => {
    expect(files.map((file, index) => listPagesOfFile(index).length)).toEqual(files.map(file => file.pageCount));
  });

  it('has the pages of the PDFs in order', () => {
    const expectedMarkers = files.flatMap(({mimeType, pageCount}, index) =>
      mimeType === 'application/pdf'
        ? Array.from({length: pageCount}, (_, pageIndex) => `File ${index + 1}, page ${pageIndex + 1}`)
        : [],
    );

    expect(pages.flatMap(page => page.text.match(/File \d+, page \d+/) ?? [])).toEqual(expectedMarkers);
  });

  it('has no blank evidence page', () => {
    expect(files.flatMap((file, index) => listPagesOfFile(index)).filter(page => !hasInk(page))).toEqual([]);
  });

  it('indexes each file at the pages that carry its label, also across parts', () => {
    const expectedLines = files.map(
      (file, index) => `File 1: ${file.fileName} ${formatLocation(listPagesOfFile(index))}`,
    );

    const indexLines = pages.slice(SUMMARY_PAGE_COUNT, SUMMARY_PAGE_COUNT + 2).flatMap(page => page.text.split('\n'));
    expect(indexLines.filter(line => / Part \d+, page/.test(line))).toEqual(expectedLines);
    expect(expectedLines).toContainEqual(expect.stringContaining('to part'));
  });

  it('prints on each page after the summary its position in its part', () => {
    const misnumberedPages = pages
      .slice(SUMMARY_PAGE_COUNT)
      .filter(page => !page.text.endsWith(`Part ${page.partNumber} of ${parts.length} · Page ${page.pageNumber}`));

    expect(misnumberedPages).toEqual([]);
  });

  it('keeps the filled-in field of an owner-password PDF', () => {
    expect(listPagesOfFile(3)[0].text).toContain('Dr Mia Tran (filled in)');
  });
});
