/** Removes differences of case, accent, apostrophe style and spacing, so that typed text compares with stored text. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalized words of `searchText`; an empty array for blank text. */
export function splitSearchTerms(searchText) {
  return normalizeSearchText(searchText).split(' ').filter(Boolean);
}
