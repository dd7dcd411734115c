import {parseLinkToken} from './signInLink';

test.each([
  'cuspid://sign-in?token=aB3-_x',
  'cuspid://sign-in/?token=aB3-_x',
  'https://api.cuspid.test/sign-in?token=aB3-_x',
  'http://127.0.0.1:4000/sign-in?token=aB3-_x',
  'https://api.cuspid.test/sign-in?source=mail&token=aB3-_x&id=1#top',
])('%s has a token', url => {
  expect(parseLinkToken(url)).toBe('aB3-_x');
});

test.each([
  null,
  'cuspid://sign-in',
  'cuspid://sign-in?token=',
  'cuspid://courses?token=abc',
  'https://api.cuspid.test/delete-account/confirm?token=abc',
  'https://api.cuspid.test/sign-in?csrftoken=abc',
])('%s has none', url => {
  expect(parseLinkToken(url)).toBeNull();
});
