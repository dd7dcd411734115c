import {TurboModuleRegistry} from 'react-native';

const EMAIL_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+/g;
const REGISTRATION_NO_PATTERN = /[a-z]{3}\s?\d{10}/gi;
// An exported file is named after the user, or by the user. The name can contain spaces, so the rest of its line goes.
const EXPORT_PATH_PATTERN = /\/exports\/.*/g;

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
    .replace(EXPORT_PATH_PATTERN, '/exports/[file]')
    .replace(EMAIL_PATTERN, '[email]')
    .replace(REGISTRATION_NO_PATTERN, '[registration number]');
  const redactedError = new Error(message);
  if (error instanceof Error && error.stack) {
    const frames = error.stack.split('\n').filter(line => /^\s+at /.test(line));
    redactedError.stack = [`${error.name}: ${message}`, ...frames].join('\n');
  }
  return redactedError;
}

/** Wraps Firebase's handler, which also passes the error on to the native crash, whose report repeats the message. */
function redactUncaughtErrors() {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

/** Firebase is linked only into builds that have a Google services file (see react-native.config.js). */
export function createCrashReporter() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return unavailableReporter;
  }
  // Loaded after the check, because the package needs its native module.
  const firebase = require('@react-native-firebase/crashlytics');
  // The first call also installs the handler for uncaught errors.
  const crashlytics = firebase.getCrashlytics();
  redactUncaughtErrors();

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
