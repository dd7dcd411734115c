import {emailSchema} from './credentialSchemas';

test.each([
  [' Mia@Example.COM ', 'mia@example.com'],
  ['mia.o’brien+cpd@smile-dental.com.au', "mia.o'brien+cpd@smile-dental.com.au"],
])('the email %p is sent as %p', (text, expectedEmail) => {
  expect(emailSchema.validate(text)).toEqual({value: expectedEmail});
});

test.each(['mia', 'mia@example', 'mia tran@example.com', 'mia@example,com'])('%p is not an email', text => {
  expect(emailSchema.validate(text).error.message).toBe('Enter an email address like name@example.com.');
});
