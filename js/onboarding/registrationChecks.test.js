import {getExpiryHint, getRegistrationNoError, getRegistrationNoHint} from './registrationChecks';

test.each([
  ['', 'Enter your registration number.'],
  ['0001234567', 'Start with the three letters, such as DEN.'],
  ['DENOOO1234567', 'After the three letters, use digits only: 0 rather than O.'],
  ['DEN000123456', 'That has 9 digits. It needs ten.'],
  ['DEN00012345678', 'That has 11 digits. It needs ten.'],
  ['den 000-123-4567', null],
])('getRegistrationNoError(%p) is %p', (text, expectedError) => {
  expect(getRegistrationNoError(text)).toBe(expectedError);
});

test.each([
  ['de', {hint: 'Three letters, then ten digits.'}],
  ['DEN0001234', {hint: '3 more digits to go.'}],
  ['DEN0001234567', {hint: 'Three letters, then ten digits.'}],
  ['0001', {hint: 'Start with the three letters, such as DEN.', hintTone: 'warning'}],
  ['ABC1234567890', {hint: expect.stringContaining('usually start with DEN'), hintTone: 'warning'}],
])('getRegistrationNoHint(%p)', (text, expectedHint) => {
  expect(getRegistrationNoHint(text)).toEqual(expectedHint);
});

test.each([
  ['2027-11-30', '2027-01-11', null],
  ['2027-11-30', '2027-11-30', null],
  ['2028-11-30', '2027-10-15', null],
  ['2028-11-30', '2027-01-11', expect.stringContaining('usually expires')],
  ['2027-06-30', '2027-01-11', expect.stringContaining('usually expires')],
  ['2026-11-30', '2027-01-11', expect.stringContaining('has passed')],
])('getExpiryHint for expiry %s on %s', (expiry, today, expectedHint) => {
  expect(getExpiryHint(expiry, today)).toEqual(expectedHint);
});
