import {getYear, sumHours} from 'cpd-rules';

/** Returns why `activity` cannot be on a CV, 'no_evidence' or 'upload_failed', or null when it can. */
export function getExclusionReason({verified, evidence}) {
  if (verified || evidence.some(({uploadState}) => uploadState !== 'failed')) {
    return null;
  }
  return evidence.length === 0 ? 'no_evidence' : 'upload_failed';
}

export function isEligibleForCv(activity) {
  return getExclusionReason(activity) === null;
}

/** True while `activity` is eligible only through evidence that the server does not have yet. */
export function isAwaitingUpload(activity) {
  const isEligibleOnServer = activity.verified || activity.evidence.some(({uploadState}) => uploadState === 'uploaded');
  return isEligibleForCv(activity) && !isEligibleOnServer;
}

/** Groups `activities`, which are newest first, by the calendar year of their `endDate`. */
export function groupByYear(activities) {
  const years = [...new Set(activities.map(({endDate}) => getYear(endDate)))];
  return years.map(year => {
    const yearActivities = activities.filter(({endDate}) => getYear(endDate) === year);
    return {year, activities: yearActivities, hours: sumHours(yearActivities)};
  });
}
