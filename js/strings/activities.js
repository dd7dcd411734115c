import {formatActivityCount, formatCount, formatCycleYears, formatDate, formatHours} from './format';

function formatDegrees(degrees, positiveSuffix, negativeSuffix) {
  return `${Math.abs(degrees).toFixed(2)}°${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

export const activityStrings = {
  add: 'Add activity',
  scan: 'Scan a code',
  searchPlaceholder: 'Search title or provider',
  summary: (activityCount, hours) => `${formatActivityCount(activityCount)} · ${formatHours(hours)}`,
  filters: {
    cycle: 'Cycle',
    allCycles: 'All cycles',
    currentCycle: 'Current cycle',
    category: 'Category',
    anyCategory: 'Any category',
    evidence: 'Evidence',
    anyEvidence: 'With or without evidence',
    evidenceLabels: {with: 'With evidence', without: 'Without evidence'},
    selection: 'Selected activities',
    selectionMessage: 'Only these activities are listed.',
    clearSelection: 'Show all',
  },
  badges: {
    manual: 'Manual',
    noEvidence: 'No evidence',
    fileCount: count => formatCount(count, 'file'),
    notBackedUp: 'Not backed up yet',
    rejected: 'Couldn’t be backed up',
    uploadFailed: 'Upload failed',
    deletedElsewhere: 'Deleted on another phone',
  },
  empty: {title: 'No activities yet', message: 'Each course, webinar or journal that you log is listed here.'},
  emptyCycle: {
    title: cycle => `Nothing in ${formatCycleYears(cycle)}`,
    message: 'Your other activities are kept with their own cycle.',
    action: 'Show all cycles',
  },
  noResults: {
    title: 'No matching activities',
    message: (searchText, filterLabels) => {
      const subject = searchText ? `“${searchText}”` : 'these filters';
      return filterLabels.length > 0
        ? `Nothing matches ${subject}.\nFiltered by ${filterLabels.join(' · ')}`
        : `Nothing matches ${subject}.`;
    },
    otherCycles: count => `Show ${formatCount(count, 'match', 'matches')} in other cycles`,
    clear: 'Clear search and filters',
  },
  firstSync: {
    title: 'Your logbook isn’t here yet',
    message: 'It hasn’t reached this phone. Check your connection; anything you add now is kept.',
    incomplete: 'Your logbook hasn’t fully reached this phone yet, so some activities may be missing.',
  },
  offline: 'You’re offline. Changes are kept on this phone and back up when you reconnect.',
  refreshFailed: 'Couldn’t refresh. Your logbook on this phone still works.',
  detail: {
    edit: 'Edit activity',
    date: 'Date',
    dates: 'Dates',
    cycle: 'Cycle',
    source: 'Source',
    sourceLabels: {qr: 'QR code at the event', manual: 'Entered manually'},
    editedSource: 'QR code, then edited',
    location: 'Scanned at',
    formatPosition: (lat, lng) => `${formatDegrees(lat, 'N', 'S')}, ${formatDegrees(lng, 'E', 'W')}`,
    loggedOn: date => `Logged ${formatDate(date)}`,
    missingTitle: 'This activity is gone',
    missingMessage: 'It’s no longer in your logbook. It may have been deleted on another phone.',
    missingAction: 'Go back',
  },
  deletion: {
    action: 'Delete activity',
    title: 'Delete this activity?',
    message: ({title, hours, evidence}) =>
      `“${title}” (${formatHours(hours)})${evidence.length > 0 ? ` and its ${formatCount(evidence.length, 'file')}` : ''} will be deleted from your logbook. This can’t be undone.`,
    done: 'Activity deleted',
  },
};
