import {getYear} from 'cpd-rules';
import {formatActivityCount, formatCount, formatCycleYears, formatLongDate, formatNumber} from './format';
import {getDivisionLabel, PROFESSION_LABELS} from './labels';

const formatHourCount = hours => formatCount(hours, 'hour');

function describeOutstanding(progress, [singularVerb, pluralVerb], modalVerb) {
  const {effectiveOutstandingHours: hours, clinicalShortfallHours} = progress;
  const verb = hours === 1 ? singularVerb : pluralVerb;
  const qualifier = progress.isProRated ? 'An estimated ' : '';
  if (clinicalShortfallHours === hours) {
    return `${qualifier}${formatCount(hours, 'clinical or scientific hour')} ${verb} outstanding.`;
  }
  const clinicalClause =
    clinicalShortfallHours > 0
      ? `, of which at least ${clinicalShortfallHours} ${modalVerb} be clinical or scientific`
      : '';
  return `${qualifier}${formatHourCount(hours)} ${verb} outstanding${clinicalClause}.`;
}

/** The text of the summary PDF. It goes into HTML unescaped, except `documentTitle` and the practitioner's details. */
export const summaryStrings = {
  heading: 'CPD summary',
  subheading: (cycle, producedDate) =>
    `Cycle ${formatLongDate(cycle.startDate)} to ${formatLongDate(cycle.endDate)} · produced ${formatLongDate(producedDate)}`,
  documentTitle: ({cycle, practitioner}) => `CPD summary ${formatCycleYears(cycle)}, ${practitioner.fullName}`,
  footer: ({cycle, practitioner}) => `${practitioner.registrationNo} · CPD summary ${formatCycleYears(cycle)}`,

  practitioner: 'Practitioner',
  registrationNo: 'Registration number',
  division: 'Profession and division',
  divisionValue: ({profession, division}) =>
    `${PROFESSION_LABELS[profession]}, ${getDivisionLabel(division).toLowerCase()}`,
  registrationExpiry: 'Registration expiry',

  status: {
    in_progress: {title: 'In progress.', describe: progress => describeOutstanding(progress, ['is', 'are'], 'must')},
    ended_short: {
      title: 'Cycle ended short.',
      describe: progress => describeOutstanding(progress, ['was', 'were'], 'had to'),
    },
    hours_met: {
      title: 'Hours met.',
      describe: ({totalHours, clinicalHours, requiredHours, isProRated}) =>
        `${formatHourCount(totalHours)} logged against ${isProRated ? 'an estimated' : 'the'} ${requiredHours} required, including ${formatNumber(clinicalHours)} clinical or scientific.`,
    },
    not_registered: {
      title: 'Not registered in this cycle.',
      describe: (progress, {firstRegistrationDate}) =>
        `First registered on ${formatLongDate(firstRegistrationDate)}, so no hours were required.`,
    },
  },
  countedNote: ({countedHours, totalHours, nonClinicalCapHours}) =>
    `${formatNumber(countedHours)} of the ${formatNumber(totalHours)} logged hours count, because non-clinical hours are limited to ${nonClinicalCapHours}.`,
  proRataNote: (progress, {firstRegistrationDate}) =>
    `The requirement is an estimate, pro-rated from first registration on ${formatLongDate(firstRegistrationDate)}: ${progress.fullRequiredHours} hours × ${progress.monthsRemaining} months ÷ ${progress.cycleMonths} months, rounded up, is ${formatHourCount(progress.requiredHours)}. At least ${progress.minClinicalPct}% must be clinical or scientific.`,
  preRegistrationNote: ({activityCount, hours}) =>
    `The logged hours include ${formatActivityCount(activityCount)} (${formatHourCount(hours)}) from before first registration.`,

  hoursHeading: 'Hours against the Dental Board of Australia’s standard',
  category: 'Category',
  required: 'Required',
  requiredEstimate: 'Required (est.)',
  logged: 'Logged',
  outstanding: 'Outstanding',
  total: 'Total',
  atLeast: hours => `at least ${hours}`,
  upTo: hours => `up to ${hours}`,
  notApplicable: '–',
  registrationYear: 'Registration year',
  yearRange: ({startDate, endDate}) => `Dec ${getYear(startDate)} – Nov ${getYear(endDate)}`,
  clinicalShareNote: ({clinicalPct}) =>
    `${clinicalPct}% of the logged hours are clinical or scientific. An activity counts in the year and cycle in which it ended.`,

  activitiesHeading: count => `Activities (${formatNumber(count)})`,
  noActivities: 'No activities recorded',
  tableOnNextPage: 'The activities are listed from the next page.',
  columns: {
    number: 'No.',
    dates: 'Date',
    activity: 'Activity and provider',
    type: 'Type',
    category: 'Category',
    hours: 'Hours',
    verified: 'Verified',
    evidence: 'Evidence',
  },
  noProvider: 'Provider not recorded',
  outcomeLabel: 'Learning outcome:',
  verified: '✓ Yes',
  notVerified: 'No',
  evidenceCount: count => (count === 0 ? 'None' : formatCount(count, 'file')),
  legend:
    'Verified: logged by scanning the provider’s signed attendance code; other activities were entered by the practitioner. Evidence: certificates and other files kept with the activity. The Dental Board does not accredit CPD providers.',

  declarationHeading: 'Declaration',
  declaration: 'This logbook is a true record of the CPD activities I have completed.',
  signature: 'Signature',
  signatureDate: 'Date',
};
