import * as firebase from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
  async setCrashlyticsCollectionEnabled(crashlytics, isEnabled) {
    crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
  },
}));

const handleUncaughtError = jest.fn();

function createReporter({isLinked = true} = {}) {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isLinked ? {} : null);
  firebase.getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(handleUncaughtError);
    return {isCrashlyticsCollectionEnabled: true};
  });
  return createCrashReporter();
}

async function getSentError(error) {
  await createReporter().recordError(error);
  return firebase.recordError.mock.lastCall[1];
}

test('calls nothing in a build without Firebase', async () => {
  const reporter = createReporter({isLinked: false});

  await reporter.setUserId('user-1');
  await reporter.recordError(new Error('Render failed'));

  expect(reporter.isAvailable).toBe(false);
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sends the user id %j as %j', async (userId, expectedUserId) => {
  await createReporter().setUserId(userId);

  expect(firebase.setUserId).toHaveBeenCalledWith(expect.anything(), expectedUserId);
});

test('drops the request that an HTTP error carries', async () => {
  const error = Object.assign(new Error('Request failed'), {config: {data: '{"password":"secret"}'}});

  expect(await getSentError(error)).not.toHaveProperty('config');
});

test('redacts email addresses and registration numbers from the message and the stack', async () => {
  const sentError = await getSentError(new Error('No profile for mia@example.org with DEN0001234567'));

  expect(sentError.message).toBe('No profile for [email] with [registration number]');
  expect(sentError.stack).not.toMatch(/mia@|DEN000/);
});

test('redacts the name of an exported file', async () => {
  const sentError = await getSentError(new Error('No such file /app/Caches/exports/7/CV Mia Tran.pdf'));

  expect(sentError.message).toBe('No such file /app/Caches/exports/[file]');
});

test.each([
  ['error', new Error('No profile for DEN0001234567')],
  ['string', 'No profile for DEN0001234567'],
])('redacts an uncaught %s before Firebase handles it', (_kind, thrownValue) => {
  createReporter();

  ErrorUtils.reportFatalError(thrownValue);

  expect(handleUncaughtError).toHaveBeenCalledWith(new Error('No profile for [registration number]'), true);
});

test('keeps the original stack frames', async () => {
  const error = new TypeError('Render failed');

  expect((await getSentError(error)).stack).toBe(error.stack);
});

test('records nothing once turned off', async () => {
  const reporter = createReporter();

  await reporter.setEnabled(false);
  await reporter.recordError(new Error('Render failed'));

  expect(await reporter.isEnabled()).toBe(false);
  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('discards stored reports when turned on', async () => {
  await createReporter().setEnabled(true);

  expect(firebase.deleteUnsentReports).toHaveBeenCalled();
});
