/** Sends nothing anywhere. With `isAvailable: true` it plays a build that has Crashlytics. */
export function createFakeCrashReporter({isAvailable = false} = {}) {
  const recordedErrors = [];
  let userId = null;
  let isEnabled = isAvailable;

  return {
    isAvailable,
    async setUserId(value) {
      userId = value;
    },
    async recordError(error) {
      recordedErrors.push(error);
    },
    isEnabled: async () => isEnabled,
    async setEnabled(value) {
      isEnabled = value;
    },

    getUserId: () => userId,
    getRecordedErrors: () => [...recordedErrors],
  };
}
