import {formatNumber} from './format';

export const commonStrings = {
  appName: 'Cuspid',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Retry',
  save: 'Save',
  delete: 'Delete',
  loading: 'Loading',
  optional: '(optional)',
  verified: 'Verified',
  addManually: 'Add manually',
  openSettings: 'Open Settings',
  openSettingsFailed: 'Couldn’t open Settings. Open your phone’s Settings app and choose Cuspid.',
  clearSearch: 'Clear search',
  chooseDate: 'Choose a date',
  tooLong: limit => `Keep this to ${formatNumber(limit)} characters or fewer.`,
  noNetwork: 'No network. Check your connection and try again.',
  rateLimited: 'That’s too many tries for now. Wait a few minutes and try again.',
  serverUnavailable: 'Cuspid isn’t responding right now. Try again in a moment.',
  syncFailed: 'Couldn’t sync. Check your connection and try again.',
  storageFailed: 'Your phone couldn’t save this. It may be out of storage: free up some space and try again.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you’ve entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Cuspid hit a problem showing this screen. Everything you’ve saved is still in your logbook.',
    action: 'Reopen Cuspid',
  },
  tabs: {Dashboard: 'Dashboard', Activities: 'Activities', Courses: 'Courses', Reports: 'Reports'},
};

/** Returns the message for a failed request whose `error.code` the calling screen has no specific text for. */
export function getRequestErrorMessage(error) {
  const messagesByCode = {network_error: commonStrings.noNetwork, rate_limited: commonStrings.rateLimited};
  return messagesByCode[error.code] ?? commonStrings.serverUnavailable;
}
