import {readBuildConfig, validateReleaseApiUrl} from '../scripts/buildConfig';

test('trims spaces and a trailing slash from API_URL', () => {
  expect(readBuildConfig({API_URL: ' https://cuspid.example.org/ '}).apiUrl).toBe('https://cuspid.example.org');
});

test('takes the sign-in link host from API_URL', () => {
  expect(readBuildConfig({API_URL: 'https://cuspid.example.org:8443'}).linkHost).toBe('cuspid.example.org');
});

test('configures a debug build without any variable', () => {
  expect(readBuildConfig({})).toMatchObject({apiUrl: '', buildNumber: 1, linkHost: 'cuspid.invalid'});
});

test('rejects a BUILD_NUMBER that is not a positive integer', () => {
  expect(() => readBuildConfig({BUILD_NUMBER: '1.2'})).toThrow('BUILD_NUMBER');
});

test.each(['', 'cuspid.example.org', 'http://cuspid.example.org', 'https://'])('rejects "%s" for a release', apiUrl => {
  expect(() => validateReleaseApiUrl(apiUrl)).toThrow('API_URL');
});

test('accepts an HTTPS address for a release', () => {
  expect(() => validateReleaseApiUrl('https://cuspid.example.org')).not.toThrow();
});
