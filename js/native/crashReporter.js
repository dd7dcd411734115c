import {TurboModuleRegistry} from 'react-native';

const EMAIL_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+/g;
const REGISTRATION_NO_PATTERN = /[a-z]{3}\s?\d{10}/gi;

const unavailableReporter = {
  isAvailable: false,
  setUserId: async () => {},
  recordError: async () => {},
  isEnabled: async () => false,
  setEnabled: async () => {},
};

/** Copies only the message and the stack frames: an HTTP error's other properties hold the request's body and token. */
function redactError(error) {
  const message = String(error?.message ?? error)
    .replace(EMAIL_PATTERN, '[email]')
    .replace(REGISTRATION_NO_PATTERN, '[registration number]');
  const redactedError = new Error(message);
  if (error instanceof Error) {
    const frames = error.stack.split('\n').filter(line => /^\s+at /.test(line));
    redactedError.stack = [`${error.name}: ${message}`, ...frames].join('\n');
  }
  return redactedError;
}

/** Firebase is linked only into builds that have a Google services file (see react-native.config.js). */
export function createCrashReporter() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return unavailableReporter;
  }
  // Loaded after the check, because the package needs its native module.
  const firebase = require('@react-native-firebase/crashlytics');
  // The first call also installs the handlers for uncaught errors.
  const crashlytics = firebase.getCrashlytics();

  return {
    isAvailable: true,
    async setUserId(userId) {
      await firebase.setUserId(crashlytics, userId ?? '');
    },
    async recordError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.recordError(crashlytics, redactError(error));
      }
    },
    isEnabled: async () => crashlytics.isCrashlyticsCollectionEnabled,
    async setEnabled(isEnabled) {
      // Reports that were stored while collection was off must not be sent when it is turned on again.
      await firebase.deleteUnsentReports(crashlytics);
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
  };
}
