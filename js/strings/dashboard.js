import {formatCount, formatCycleYears, formatDate, formatHours, formatLongDate, formatNumber} from './format';
import {getFirstName} from './personName';

export const dashboardStrings = {
  greeting: fullName => `Hi ${getFirstName(fullName)}`,
  settings: 'Settings',
  scan: 'Scan',
  ringCaption: requiredHours => `of ${formatCount(requiredHours, 'hour')}`,
  ringLabel: ({totalHours, requiredHours}) =>
    `${formatNumber(totalHours)} of ${formatCount(requiredHours, 'hour')} logged`,
  outstanding: 'outstanding',
  clinicalOutstanding: 'clinical outstanding',
  hoursMet: 'Hours met',
  hoursMetCaption: 'for this cycle',
  daysLeft: dayCount => (dayCount === 0 ? 'Last day' : formatCount(dayCount, 'day')),
  daysLeftCaption: dayCount => (dayCount === 0 ? 'of this cycle' : 'left in this cycle'),
  pace: hours => `About ${formatHours(hours)} a month`,
  countedHours: ({countedHours, totalHours, nonClinicalCapHours}) =>
    `${formatNumber(countedHours)} of your ${formatNumber(totalHours)} logged hours count, because only ${formatHours(nonClinicalCapHours)} can be non-clinical.`,
  estimate: ({requiredHours, monthsRemaining, cycleMonths}) =>
    `${formatCount(requiredHours, 'hour')} is an estimate: you’re registered for ${monthsRemaining} of this cycle’s ${cycleMonths} months.`,
  beforeRegistration: hours => `Your total includes ${formatHours(hours)} from before you first registered.`,
  clinicalTarget: hours => `of ${formatHours(hours)}`,
  nonClinicalTarget: hours => `of up to ${formatHours(hours)}`,
  clinicalRemaining: hours => (hours > 0 ? `${formatHours(hours)} to go` : 'Minimum met'),
  nonClinicalRemaining: ({nonClinicalAvailableHours, nonClinicalExcessHours}) => {
    if (nonClinicalExcessHours > 0) {
      return `${formatHours(nonClinicalExcessHours)} over the limit won’t count`;
    }
    return nonClinicalAvailableHours > 0 ? `${formatHours(nonClinicalAvailableHours)} more can count` : 'Limit reached';
  },
  recentActivities: 'Recent activities',
  seeAll: 'See all',
  empty: {
    title: 'No activities yet',
    message: 'Scan the code at an event, or add something you’ve already done.',
    newCycleMessage: 'Your earlier activities are kept with their cycle. Scan a code or add your first for this one.',
  },
  firstSync: {
    loading: 'Getting your logbook…',
    unavailable: 'Your hours will show here',
    unavailableMessage: 'Your logbook hasn’t reached this phone yet. Anything you add now is kept.',
  },
  offline: 'You’re offline. Your logbook still works, and backs up when you reconnect.',
  closedCycle: {
    title: cycle => `Your ${formatCycleYears(cycle)} cycle has closed`,
    message: ({totalHours, requiredHours}) =>
      `You logged ${formatNumber(totalHours)} of ${formatCount(requiredHours, 'hour')}.`,
    metSuffix: 'Hours met.',
    shortSuffix: ({effectiveOutstandingHours, outstandingHours}) =>
      `It ended ${formatCount(effectiveOutstandingHours, effectiveOutstandingHours > outstandingHours ? 'clinical hour' : 'hour')} short.`,
    action: 'View its summary',
  },
  renewal: {
    title: 'Have you renewed your registration?',
    message: expiry => `The expiry date on your summary, ${formatLongDate(expiry)}, has passed.`,
    confirm: expiry => `Yes, to ${formatDate(expiry)}`,
    postpone: 'Not yet',
    saved: expiry => `Registration expiry updated to ${formatDate(expiry)}`,
  },
};
