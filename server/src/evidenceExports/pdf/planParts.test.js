import {expect, it} from 'vitest';
import {planParts} from './planParts.js';

const MEGABYTE = 1_000_000;

/** Plans files, each a list of page sizes in megabytes, and returns the page sizes of each part. */
async function planMegabytes(files) {
  const sumBytes = sizes => sizes.reduce((total, size) => total + size * MEGABYTE, 0);
  const sources = files.map(sizes => ({sizes, pageCount: sizes.length, sizeBytes: sumBytes(sizes)}));
  const listSizes = pages => pages.map(({source, pageIndex}) => source.sizes[pageIndex]);
  return (await planParts(sources, 10 * MEGABYTE, async pages => sumBytes(listSizes(pages)))).map(listSizes);
}

it.each([
  ['makes one part when everything fits', [[1], [2, 3], [3]], [[1, 2, 3, 3]]],
  ['does not let a part reach the limit', [[5], [5]], [[5], [5]]],
  ['keeps a file together when one part can hold it', [[6], [3, 3]], [[6], [3, 3]]],
  [
    'divides a file that no part can hold',
    [[1], [4, 4, 4], [1]],
    [
      [1, 4, 4],
      [4, 1],
    ],
  ],
  ['gives a page over the limit its own part', [[1], [1, 11, 1], [1]], [[1, 1], [11], [1, 1]]],
])('%s', async (description, files, expectedParts) => {
  expect(await planMegabytes(files)).toEqual(expectedParts);
});

it('trusts the measured size over the sizes of the sources', async () => {
  const sources = [1, 2, 3].map(() => ({pageCount: 1, sizeBytes: 1000}));

  const parts = await planParts(sources, 10 * MEGABYTE, async pages => pages.length * 4 * MEGABYTE);

  expect(parts.map(pages => pages.length)).toEqual([2, 1]);
});
