/**
 * @typedef {{path: string, pageCount: number, sizeBytes: number}} Source A PDF on disk.
 * @typedef {{source: Source, pageIndex: number}} Page
 */

/** An allowance for a page's label and footer. */
const STAMP_BYTES = 500;

function estimateBytes(source, pageCount) {
  return (source.sizeBytes / source.pageCount + STAMP_BYTES) * pageCount;
}

/** Counts the leading `pages` that are likely to fit one part. Only a source that no part can hold is divided. */
function countCandidatePages(pages, maxBytes) {
  let pageCount = 0;
  let totalBytes = 0;
  while (pageCount < pages.length && totalBytes < maxBytes) {
    const {source, pageIndex} = pages[pageCount];
    const remainingPageCount = source.pageCount - pageIndex;
    totalBytes += estimateBytes(source, remainingPageCount);
    if (totalBytes >= maxBytes && pageCount > 0 && (source.pageCount === 1 || source.sizeBytes < maxBytes)) {
      break;
    }
    pageCount += remainingPageCount;
  }
  return pageCount;
}

/** Finds the longest prefix of `pages` that fits, by binary search. A single page is a part even when it does not fit. */
async function findFittingPages(pages, isFitting) {
  if (pages.length === 1 || (await isFitting(pages))) {
    return pages;
  }
  let [fittingCount, excessiveCount] = [1, pages.length];
  while (excessiveCount - fittingCount > 1) {
    const pageCount = Math.floor((fittingCount + excessiveCount) / 2);
    if (await isFitting(pages.slice(0, pageCount))) {
      fittingCount = pageCount;
    } else {
      excessiveCount = pageCount;
    }
  }
  return pages.slice(0, fittingCount);
}

/** @returns {Page[]} */
export function listPages(sources) {
  return sources.flatMap(source => Array.from({length: source.pageCount}, (_, pageIndex) => ({source, pageIndex})));
}

/**
 * Divides the pages of `sources`, in order, into parts under `maxBytes`.
 * @param {(pages: Page[]) => Promise<number>} measurePart Returns the size of the part that holds `pages`.
 * @returns {Promise<Page[][]>}
 */
export async function planParts(sources, maxBytes, measurePart) {
  const isFitting = async pages => (await measurePart(pages)) < maxBytes;
  const remainingPages = listPages(sources);
  const parts = [];
  while (remainingPages.length > 0) {
    const part = await findFittingPages(
      remainingPages.slice(0, countCandidatePages(remainingPages, maxBytes)),
      isFitting,
    );
    parts.push(remainingPages.splice(0, part.length));
  }
  return parts;
}
