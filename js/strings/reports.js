import {
  formatActivityCount,
  formatCount,
  formatCycleYears,
  formatDate,
  formatDateRange,
  formatHours,
  formatLongDate,
  formatNumber,
  formatRecentInstant,
} from './format';

const countActivities = ({activityIds}) => formatActivityCount(activityIds.length);
const selectByCount = ({activityIds}, singular, plural) => (activityIds.length === 1 ? singular : plural);
const hasEnded = progress => progress.status === 'ended_short';
const getEstimateSuffix = progress => (progress.isProRated ? ' (estimate)' : '');

function describeClinicalShortfall(progress) {
  if (progress.nonClinicalExcessHours > 0) {
    return `Only ${formatNumber(progress.countedHours)} of your ${formatNumber(progress.totalHours)} hours count`;
  }
  return `${formatNumber(progress.clinicalHours)} of at least ${formatHours(progress.clinicalMinimumHours)} logged`;
}

function describeOutstandingHours(progress) {
  if (hasEnded(progress)) {
    return 'Add any activities you haven’t logged';
  }
  return progress.clinicalShortfallHours > 0
    ? `${formatHours(progress.clinicalShortfallHours)} of them must be clinical`
    : 'They can be clinical or non-clinical';
}

/** The lines of the audit check, by finding kind. Each takes the finding and `{progress, user}`. */
const findings = {
  requirement_unknown: () => ({
    title: 'Registered for this whole cycle?',
    subtitle: 'Your answer sets the hours required',
  }),
  hours_outstanding: (finding, {progress}) => ({
    title: `${formatHours(progress.effectiveOutstandingHours)} ${hasEnded(progress) ? 'short' : 'outstanding'}${getEstimateSuffix(progress)}`,
    subtitle: describeOutstandingHours(progress),
  }),
  clinical_shortfall: (finding, {progress}) => ({
    title: `${formatCount(progress.clinicalShortfallHours, 'clinical hour')} ${hasEnded(progress) ? 'short' : 'outstanding'}${getEstimateSuffix(progress)}`,
    subtitle: describeClinicalShortfall(progress),
  }),
  hours_met: (finding, {progress}) => ({
    title: `Hours met${getEstimateSuffix(progress)}`,
    subtitle: `${formatHours(progress.totalHours)} logged, ${formatHours(progress.requiredHours)} required`,
  }),
  not_registered: (finding, {user}) => ({
    title: 'Not registered in this cycle',
    subtitle: `First registered on ${formatDate(user.firstRegistrationDate)}`,
  }),
  no_evidence: finding => ({
    title: `${countActivities(finding)} ${selectByCount(finding, 'has', 'have')} no evidence`,
    subtitle: 'Add a certificate or your notes',
  }),
  evidence_complete: () => ({title: 'Every activity has evidence', subtitle: 'Ready to send with your summary'}),
  no_provider: finding => ({
    title: `${countActivities(finding)} ${selectByCount(finding, 'has', 'have')} no provider`,
    subtitle: 'Name who ran or published it',
    filterLabel: 'No provider',
  }),
  duplicates: finding => ({
    title: `${countActivities(finding)} look like duplicates`,
    subtitle: 'Same title, dates and category',
    filterLabel: 'Likely duplicates',
  }),
  before_registration: (finding, {user}) => ({
    title: `${countActivities(finding)} from before you registered`,
    subtitle: `You first registered on ${formatDate(user.firstRegistrationDate)}`,
    filterLabel: 'Before first registration',
  }),
  deleted_elsewhere: finding => ({
    title: `${countActivities(finding)} ${selectByCount(finding, 'was', 'were')} deleted on another phone`,
    subtitle: 'Left out of the summary unless you save as new',
  }),
  rejected_changes: finding => ({
    title: `${countActivities(finding)} couldn’t be backed up`,
    subtitle: 'The summary shows this phone’s version',
  }),
  failed_files: ({fileCount}) => ({
    title: `${formatCount(fileCount, 'file')} couldn’t be uploaded`,
    subtitle: 'Counted in the summary, but not backed up',
  }),
  pending_files: ({fileCount}) => ({
    title: `${formatCount(fileCount, 'file')} not yet uploaded`,
    subtitle: 'Counted in the summary, and waiting to upload',
    filterLabel: 'Not yet uploaded',
  }),
  registration_lapsed: (finding, {user}) => ({
    title: 'Registration expiry has passed',
    subtitle: `Renewed since ${formatDate(user.registrationExpiry)}? Update it`,
  }),
  registration_rejected: () => ({title: 'Your details couldn’t be backed up', subtitle: 'Check them and save again'}),
  registration_complete: (finding, {user}) => ({title: 'Registration details complete', subtitle: user.registrationNo}),
};

export const reportStrings = {
  title: 'Reports',
  cycle: 'Cycle',
  cycleOption: (cycle, activityCount) => `${formatDateRange(cycle)} · ${formatActivityCount(activityCount)}`,
  summaryTitle: 'CPD summary',
  summaryDescription: ({activityCount, totalHours}) =>
    activityCount === 0
      ? 'No activities in this cycle. You can still export it.'
      : `${formatActivityCount(activityCount)} and ${formatCount(totalHours, 'hour')}, laid out for an Ahpra audit.`,
  exportPdf: 'Export PDF',
  exportWithEvidence: fileCount => `Export with ${formatCount(fileCount, 'evidence file')}`,
  notPulled: 'This phone hasn’t finished downloading your logbook. Your audit check will show once it has.',
  summaryNotPulled: 'Your activities and hours, laid out for an Ahpra audit.',
  auditCheck: 'Audit check',
  findings,
  createCv: 'Create CV',
  cvDescription: count =>
    count === 0
      ? 'From your qualifications and CPD'
      : `From ${formatCount(count, 'verified or evidenced activity', 'verified or evidenced activities')}`,

  registrationQuestion: {
    title: cycle => `Were you registered for all of ${formatCycleYears(cycle)}?`,
    message: cycle =>
      `If you first registered with the Dental Board after ${formatLongDate(cycle.startDate)}, you may have needed fewer hours.`,
    yes: 'Yes, the whole cycle',
    no: 'No, I first registered later',
    dateTitle: 'When did you first register?',
    dateMessage: 'Use the date of your first registration with the Dental Board. You can change it later in Settings.',
    dateLabel: 'First registration date',
    estimate: (cycle, {requiredHours}) =>
      requiredHours === 0
        ? `You weren’t registered in ${formatCycleYears(cycle)}, so no hours were required.`
        : `That’s an estimated ${formatCount(requiredHours, 'hour')} for ${formatCycleYears(cycle)}.`,
    save: 'Save and continue',
  },

  firstPull: {
    downloading: 'Downloading…',
    running: {
      title: 'Your logbook is still downloading',
      message: 'This will continue as soon as all your activities are on this phone.',
    },
    stopped: {
      title: 'Your logbook hasn’t reached this phone',
      message: 'A PDF made now could be missing activities. Check your connection and try again.',
    },
  },

  summaryPreview: {
    title: cycle => `CPD summary ${formatCycleYears(cycle)}`,
    notSynced: lastSyncedAt =>
      `Includes everything on this phone. If you use another, its changes since ${formatRecentInstant(lastSyncedAt)} are missing.`,
    syncFindings: syncFindings => syncFindings.map(finding => `${findings[finding.kind](finding).title}.`).join(' '),
    review: 'Review',
  },

  preview: {
    generating: 'Preparing your PDF…',
    failedTitle: 'Couldn’t create the PDF',
    failedMessage: 'Your logbook is safe. Check that your phone has some free storage, then try again.',
    displayFailedTitle: 'Couldn’t show the preview',
    displayFailedMessage: 'Try again, or share it to open it in another app.',
    pageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    parts: partCount => `Ahpra takes files under 10 MB, so upload all ${partCount} parts.`,
    part: partNumber => `Part ${partNumber}`,
    share: fileCount => (fileCount === 1 ? 'Share PDF' : `Share ${fileCount} PDFs`),
    shareFailed: 'Couldn’t open the share sheet. Try again.',
  },
};
