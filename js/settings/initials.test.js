import {getInitials} from './initials';

test.each([
  ['Mia Tran', 'MT'],
  ['Dr Mia Nguyễn', 'MN'],
  ['A/Prof. émile van der Berg', 'ÉB'],
  ['Suharto', 'S'],
  ['Dr', 'D'],
  ['𠮷田 花子', '𠮷花'],
])('%s has the initials %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
