import {isActivityInRange, isBeforeFirstRegistration, normalizeSearchText} from 'cpd-rules';

/**
 * @typedef {object} Finding
 * @property {string} kind
 * @property {boolean} [isPassed]
 * @property {string[]} [activityIds] The activities to correct.
 * @property {number} [fileCount]
 */

function createActivityFinding(kind, activities, details) {
  return activities.length > 0 ? {kind, activityIds: activities.map(activity => activity.id), ...details} : null;
}

function checkHours(progress, isRequirementKnown) {
  if (progress.status === 'not_registered' || progress.status === 'hours_met') {
    return {kind: progress.status, isPassed: true};
  }
  if (!isRequirementKnown) {
    return {kind: 'requirement_unknown'};
  }
  return {
    kind: progress.clinicalShortfallHours >= progress.outstandingHours ? 'clinical_shortfall' : 'hours_outstanding',
  };
}

function checkEvidence(activities) {
  const withoutEvidence = activities.filter(activity => activity.evidence.length === 0);
  const hasFailedUpload = activities.some(({evidence}) => evidence.some(({uploadState}) => uploadState === 'failed'));
  if (activities.length > 0 && withoutEvidence.length === 0 && !hasFailedUpload) {
    return {kind: 'evidence_complete', isPassed: true};
  }
  return createActivityFinding('no_evidence', withoutEvidence);
}

/** Activities that are all verified are not duplicates: a course of several days has one signed code for each. */
function findDuplicates(activities) {
  const groups = new Map();
  for (const activity of activities) {
    const key = [activity.startDate, activity.endDate, activity.category, normalizeSearchText(activity.title)].join();
    groups.set(key, [...(groups.get(key) ?? []), activity]);
  }
  return [...groups.values()].filter(group => group.length > 1 && group.some(activity => !activity.verified)).flat();
}

function checkUploads(kind, activities, uploadState) {
  const hasState = evidence => evidence.uploadState === uploadState;
  const affectedActivities = activities.filter(activity => activity.evidence.some(hasState));
  const fileCount = affectedActivities.flatMap(activity => activity.evidence).filter(hasState).length;
  return createActivityFinding(kind, affectedActivities, {fileCount});
}

function checkRegistration(user, today) {
  if (user.syncError) {
    return {kind: 'registration_rejected'};
  }
  return user.registrationExpiry < today
    ? {kind: 'registration_lapsed'}
    : {kind: 'registration_complete', isPassed: true};
}

/** @returns {Finding[]} The ways in which this phone's records of `cycle` differ from the server's. */
export function checkSyncState({activities, orphanedActivities, cycle}) {
  const isInCycle = activity => isActivityInRange(activity, cycle);
  const cycleActivities = activities.filter(isInCycle);
  return [
    createActivityFinding('deleted_elsewhere', orphanedActivities.filter(isInCycle)),
    createActivityFinding(
      'rejected_changes',
      cycleActivities.filter(activity => activity.syncState === 'rejected'),
    ),
    checkUploads('failed_files', cycleActivities, 'failed'),
    checkUploads('pending_files', cycleActivities, 'pending'),
  ].filter(Boolean);
}

/** @returns {Finding[]} What an auditor could query in `cycle`, followed by the checks that passed. */
export function runAuditCheck({activities, orphanedActivities, cycle, progress, isRequirementKnown, user, today}) {
  const cycleActivities = activities.filter(activity => isActivityInRange(activity, cycle));
  const findings = [
    checkHours(progress, isRequirementKnown),
    checkEvidence(cycleActivities),
    createActivityFinding(
      'no_provider',
      cycleActivities.filter(activity => !activity.providerName),
    ),
    createActivityFinding('duplicates', findDuplicates(cycleActivities)),
    createActivityFinding(
      'before_registration',
      cycleActivities.filter(activity => isBeforeFirstRegistration(activity, user)),
    ),
    ...checkSyncState({activities: cycleActivities, orphanedActivities, cycle}),
    checkRegistration(user, today),
  ].filter(Boolean);
  return [...findings.filter(finding => !finding.isPassed), ...findings.filter(finding => finding.isPassed)];
}
