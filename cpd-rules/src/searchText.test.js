import {normalizeSearchText, splitSearchTerms} from './searchText.js';

test.each([
  ['Nguyễn Đức', 'nguyen duc'],
  ['Nguyễn'.normalize('NFD'), 'nguyen'],
  ['O’Connor', "o'connor"],
  ['Hands–on', 'hands-on'],
  ['  Oral\u00a0 surgery\n', 'oral surgery'],
  ['牙科', '牙科'],
])('normalizeSearchText(%j) is %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('splitSearchTerms returns no term for blank text', () => {
  expect(splitSearchTerms('   ')).toEqual([]);
});
