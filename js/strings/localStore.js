export const localStoreStrings = {
  formatNewer: {
    title: 'Update Cuspid to continue',
    message: 'Your logbook was saved by a newer version of Cuspid. It’s still on this phone, exactly as you left it.',
  },
  unreadable: {
    title: 'Can’t open your logbook',
    message: 'Nothing has been removed. Check that your phone has free space, then try again.',
  },
  retry: 'Try again',
  reset: 'Clear and sign in again',
  confirmReset: {
    title: 'Clear this phone?',
    message: 'Everything that was backed up returns when you sign in. Anything not yet backed up will be lost.',
    confirmLabel: 'Clear this phone',
  },
};
