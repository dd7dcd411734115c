import {CODE_VALIDITY, LIMITS} from 'cpd-rules';
import {courseStrings} from './courses';
import {
  formatCycleYears,
  formatDateRange,
  formatHours,
  formatNumber,
  formatRecentInstant,
  formatWeekdayDate,
} from './format';

const DEADLINE = `Codes expire ${CODE_VALIDITY.hoursAfterEnd} hours after the course ends`;

export const scanStrings = {
  title: 'Scan attendance code',
  hint: 'Point your camera at the provider’s code',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  scanAnother: 'Scan another code',
  tryAgain: 'Try again',
  verifying: 'Verifying code…',
  camera: {
    asking: {
      title: 'Allow camera access',
      message: 'Cuspid uses the camera only to read the attendance code. It takes no photo.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Cuspid needs the camera to read the attendance code at an event. You can turn it on in Settings.',
    },
    unavailable: {
      title: 'No camera available',
      message: 'Cuspid can’t use a camera on this device right now. You can still add the activity yourself.',
    },
  },
  confirmation: {
    date: 'Date',
    formatDates: dates =>
      dates.startDate === dates.endDate ? formatWeekdayDate(dates.endDate) : formatDateRange(dates),
    hours: 'Hours',
    category: 'Category',
    save: 'Save to my logbook',
    duplicateTitle: 'You’ve already added this yourself',
    duplicateMessage: ({title, hours}) =>
      `Replace “${title}” (${formatHours(hours)}) with the verified details? Your notes and evidence stay.`,
    replace: 'Replace my entry',
    keepBoth: 'Keep both',
  },
  location: {
    offer: 'Add your location?',
    explanation: 'Optional. It’s saved with this activity to show you were there.',
    add: 'Add',
    addLabel: 'Add your location',
    included: 'Your location will be saved with this activity.',
  },
  saved: {
    title: 'Saved to your logbook',
    message: activity => `${activity.title} · ${courseStrings.formatCategoryHours(activity)}`,
    progress: ({countedHours, totalHours, requiredHours}, cycle) =>
      countedHours < requiredHours
        ? `${formatNumber(countedHours)} of ${formatNumber(requiredHours)} hours ${countedHours < totalHours ? 'count towards' : 'for'} ${formatCycleYears(cycle)}`
        : `Hours met for ${formatCycleYears(cycle)}`,
    viewActivity: 'View activity',
    done: 'Done',
    notOnPhone: 'It’s safe in your account, and will show on this phone once you free up some storage.',
  },
  alreadyLogged: {
    title: 'Already logged',
    message: 'These hours are in your logbook. The entry will open as soon as this phone has synced.',
  },
  notRecognised: {
    title: 'Code not recognised',
    message: `It isn’t a Cuspid attendance code, or it isn’t active. Codes work from ${CODE_VALIDITY.hoursBeforeStart} hours before a course until ${CODE_VALIDITY.hoursAfterEnd} hours after it.`,
  },
  unverified: {
    titles: {network_error: 'Connect to verify this code', activity_limit_reached: 'Your logbook is full'},
    defaultTitle: 'Couldn’t verify this code',
    causes: {
      network_error: '',
      activity_limit_reached: `It holds ${formatNumber(LIMITS.activitiesPerUser)} activities, so delete one first.`,
    },
    defaultCause: 'Cuspid isn’t responding right now.',
    kept: `We’ve kept the code on your dashboard. ${DEADLINE}, so verify it soon.`,
    notKept: 'Your phone couldn’t keep the code, as it may be out of storage. Try again before you leave.',
    later: 'Verify later',
  },
  card: {
    title: 'A scanned code isn’t logged yet',
    scanned: scannedAt => `Scanned ${formatRecentInstant(scannedAt)}.`,
    online: `${DEADLINE}, so verify it now.`,
    offline: `${DEADLINE}, so connect soon to verify it.`,
    verify: 'Verify now',
    discard: 'Discard',
    discardDialog: {
      title: 'Discard this code?',
      message: 'Its hours won’t be logged unless you scan it again or add them yourself.',
      confirmLabel: 'Discard code',
    },
  },
};
