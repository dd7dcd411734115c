import {expect, it} from 'vitest';
import {readPdfPages} from '../../../test/readPdf.js';
import {createIndex, INDEX_MARGINS} from './createIndex.js';

const details = {
  cycle: {startDate: '2025-12-01', endDate: '2028-11-30'},
  practitioner: {fullName: 'Mia Tran', registrationNo: 'DEN0001234567'},
};

function buildFile(overrides) {
  const location = {first: {partNumber: 1, pageNumber: 3}, last: {partNumber: 1, pageNumber: 4}};
  return {activityNumber: 7, activityTitle: 'Endodontics', fileNumber: 1, fileName: 'a.pdf', location, ...overrides};
}

async function readIndex(files, partCount = 1) {
  return readPdfPages(await (await createIndex({details, files, partCount})).save());
}

it.each([
  ['Vietnamese', 'Chứng nhận – Nguyễn.pdf', 'Chứng nhận – Nguyễn.pdf'],
  ['decomposed accents', 'Nguyễn.pdf'.normalize('NFD'), 'Nguyễn.pdf'],
  ['Chinese', '继续教育 證書.pdf', '继续教育 證書.pdf'],
  ['Korean', '수료증.pdf', '수료증.pdf'],
  ['Greek and Cyrillic', 'Βεβαίωση Сертификат.pdf', 'Βεβαίωση Сертификат.pdf'],
  ['Thai', 'ใบรับรอง 2026.pdf', '[Thai text] 2026.pdf'],
  ['Arabic', 'CPR شهادة حضور.pdf', 'CPR [Arabic text].pdf'],
  ['emoji', '🦷🦷 Endo.pdf', '[symbols] Endo.pdf'],
])('prints a file name in %s', async (description, fileName, expectedName) => {
  const [page] = await readIndex([buildFile({fileName})]);

  expect(page.text).toContain(`File 1: ${expectedName} Pages 3–4`);
});

it('tells apart files whose names cannot be printed', async () => {
  const files = ['شهادة.pdf', 'برنامج.pdf'].map((fileName, index) => buildFile({fileName, fileNumber: index + 1}));

  const [page] = await readIndex(files);

  expect(page.text).toMatch(/File 1: \[Arabic text\]\.pdf.*\nFile 2: \[Arabic text\]\.pdf/);
});

it('gives both ends of a file that spans parts', async () => {
  const location = {first: {partNumber: 1, pageNumber: 9}, last: {partNumber: 2, pageNumber: 4}};

  expect((await readIndex([buildFile({location})], 2))[0].text).toContain('a.pdf Part 1, page 9 to part 2, page 4');
});

it('keeps the longest names within the margins', async () => {
  const files = Array.from({length: 10}, (_, index) =>
    buildFile({fileNumber: index + 1, activityTitle: 'W'.repeat(120), fileName: '证'.repeat(200)}),
  );

  const pages = await readIndex(files);

  const items = pages.flatMap(page => page.items);
  const right = pages[0].width - INDEX_MARGINS.side + 1;
  expect(items.filter(({x, y, width}) => x + width > right || y < INDEX_MARGINS.bottom)).toEqual([]);
  expect(
    pages
      .map(page => page.text)
      .join('')
      .match(/证/g),
  ).toHaveLength(2000);
});
