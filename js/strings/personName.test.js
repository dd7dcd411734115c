import {getFirstName, getInitials} from './personName';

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

test.each([
  ['Mia Tran', 'Mia'],
  ['Assoc. Prof. Mia Tran', 'Mia'],
  ['Drew Miss', 'Drew'],
])('the first name of %s is %s', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});
