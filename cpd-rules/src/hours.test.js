import {parseHours} from './hours.js';

test.each(['1.5', '1,5', '1:30', ' 1.50 ', '1.5h', '1.5 hours', '01:30'])('parseHours reads %p as 1.5', text => {
  expect(parseHours(text)).toBe(1.5);
});

test.each([
  ['.5', 0.5],
  ['2.', 2],
  [':45', 0.75],
  ['1.3', 1.3],
])('parseHours reads %p as %d', (text, expectedHours) => {
  expect(parseHours(text)).toBe(expectedHours);
});

test.each(['', 'two', '1:75', '1:3', '1,000', '1.5.5', '-1', '1e1', '.'])('parseHours returns null for %p', text => {
  expect(parseHours(text)).toBeNull();
});
