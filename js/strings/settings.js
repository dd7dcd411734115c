import {formatActivityCount, formatCount, formatCycleYears, formatHours, formatRecentInstant} from './format';

/** "a", "a and b" or "a, b and c" */
function formatList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];
}

/** "2 changes and 1 file", or null when every count is 0. */
export function formatUnsyncedWork({changeCount, fileCount, codeCount = 0}) {
  const items = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    fileCount > 0 && formatCount(fileCount, 'file'),
    codeCount > 0 && formatCount(codeCount, 'scanned code'),
  ].filter(Boolean);
  return items.length > 0 ? formatList(items) : null;
}

export const settingsStrings = {
  title: 'Settings',
  version: version => `Cuspid ${version}`,

  backup: {
    title: 'Backup',
    complete: 'Everything is backed up',
    storedInAustralia: 'Stored in Australia',
    offline: 'You’re offline. New changes will wait on this phone.',
    waiting: work => `${work} to back up`,
    sending: 'Backing up now…',
    waitingOffline: 'Safe on this phone until you’re back online',
    waitingToRetry: 'Safe on this phone. Cuspid will keep trying.',
    pulling: 'Your logbook is still downloading',
    pullingAdvice: 'Stay connected to get it all on this phone',
    notPulled: 'Your logbook hasn’t reached this phone',
    notPulledAdvice: 'Check your connection. Cuspid will keep trying.',
    problemAdvice: 'See why, and fix it',
    unverifiedCodes: count => `${formatCount(count, 'scanned code')} not logged yet`,
    unverifiedCodesAdvice: 'Finish logging from the dashboard',
    syncNow: 'Sync now',
    lastSynced: instant => `Last synced ${formatRecentInstant(instant)}`,
  },

  account: {
    title: 'Account',
    unconfirmedEmail: email => `${email}, not confirmed yet`,
    pendingEmail: (email, pendingEmail) => `${email}, changing to ${pendingEmail}`,
  },

  privacy: {
    title: 'Privacy',
    page: 'How your data is handled',
    crashReports: 'Send crash reports',
    crashReportsDescription: 'They never include your records',
    crashReportsFailed: 'Couldn’t change crash reports. Try again.',
  },

  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything is backed up. Your logbook will be removed from this phone until you sign in again.',
    unconfirmedEmail: email =>
      `You haven’t confirmed ${email}. If it’s mistyped and you forget your password, you won’t be able to get back in.`,
    unsyncedTitle: 'Some work isn’t backed up',
    unsyncedMessage: work =>
      `Signing out now permanently deletes ${work} saved only on this phone. To keep everything, stay signed in until it’s backed up.`,
    unsyncedConfirm: 'Delete and sign out',
    stay: 'Stay signed in',
  },

  profile: {
    title: 'Edit profile',
    firstRegistrationHint:
      'When the Dental Board first registered you, not your last renewal. Without a date, the full hours apply to every cycle.',
    clearDate: 'Clear date',
    requiredHours: 'Required hours',
    newRequiredHours: 'Your required hours will change',
    cycle: cycle => `${formatCycleYears(cycle)} cycle`,
    notRegistered: 'Not registered in this cycle',
    fullHours: 'The full hours apply',
    previousHours: hours => `was ${formatHours(hours)}`,
    confirmTitle: 'Change your required hours?',
    change: ({cycle, previous, next}) =>
      next.requiredHours === 0
        ? `${formatCycleYears(cycle)}: not registered`
        : `${formatCycleYears(cycle)}: ${formatHours(next.requiredHours)} (was ${formatHours(previous.requiredHours)})`,
    confirm: 'Save changes',
    saved: 'Profile saved',
  },

  currentPassword: {
    label: 'Current password',
    required: 'Enter your current password.',
    wrong: 'That isn’t your current password.',
    forgot: 'Forgot it? Email me a link',
    sending: 'Sending…',
    linkSent: email =>
      `We’ve sent a link to ${email}. Open it on this phone within 15 minutes to choose a new password.`,
  },

  email: {
    title: 'Change email',
    current: email => `You sign in with ${email}. That won’t change until you open the link we send to your new email.`,
    label: 'New email',
    unchanged: 'That’s already your email.',
    submit: 'Send confirmation link',
    sent: email => `Confirmation link sent to ${email}`,
    cancelChange: 'Cancel change',
    changeCancelled: email => `Your email stays ${email}`,
  },

  password: {
    changeTitle: 'Change password',
    setTitle: 'Set a password',
    recoveryTitle: 'Choose a new password',
    introduction: email => `You’ll use it to sign in as ${email}. Any other phones will be signed out.`,
    removedNotice: {
      title: 'Your email is confirmed',
      message:
        'You weren’t signed in when you opened the link, so to keep your account safe its old password no longer works.',
    },
    label: 'New password',
    submit: 'Save password',
    saved: 'Password saved',
  },

  deletion: {
    title: 'Delete account',
    heading: 'This erases your whole logbook',
    message: 'Your profile, activities, evidence and CV are erased for good, and your course bookings are cancelled.',
    exportTitle: 'Export your records first',
    exportAdvice: 'You need to keep CPD records for five years, in case you’re audited.',
    notPulled: 'Your logbook hasn’t reached this phone yet, so some cycles may be missing here.',
    exportCycle: cycle => `Export ${formatCycleYears(cycle)}`,
    cycleContents: ({activityCount, fileCount}) =>
      fileCount > 0
        ? `${formatActivityCount(activityCount)} and ${formatCount(fileCount, 'evidence file')}`
        : formatActivityCount(activityCount),
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: email => `The account for ${email} and everything in it will be erased. This can’t be undone.`,
    confirm: 'Delete permanently',
    cancel: 'Keep my account',
  },
};
