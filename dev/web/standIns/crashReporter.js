import {getDeviceState, updateDeviceState} from '../deviceState';

const MAX_REPORT_COUNT = 20;

export const crashReporter = {
  isAvailable: true,
  setUserId: async crashUserId => updateDeviceState({crashUserId}),
  isEnabled: async () => getDeviceState().isCrashReportingEnabled,
  setEnabled: async isCrashReportingEnabled => updateDeviceState({isCrashReportingEnabled}),
  async recordError(error) {
    const {isCrashReportingEnabled, crashReports} = getDeviceState();
    if (isCrashReportingEnabled) {
      updateDeviceState({crashReports: [...crashReports, String(error)].slice(-MAX_REPORT_COUNT)});
    }
  },
};
