import {normalizeRegistrationNo} from './registration.js';

test.each([
  'den0001234567',
  ' DEN 000 123 4567\n',
  'DEN-0001234567',
  'DEN\u20130001234567',
  '\u202aDEN\u00a00001234567\u202c',
  'ＤＥＮ０００１２３４５６７',
])('normalizeRegistrationNo reads %p as DEN0001234567', text => {
  expect(normalizeRegistrationNo(text)).toBe('DEN0001234567');
});
