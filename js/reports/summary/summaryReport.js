import {
  calculateLoggedHours,
  calculateProgress,
  isActivityInRange,
  isBeforeFirstRegistration,
  listRegistrationYears,
  sumHours,
} from 'cpd-rules';

const ORDER_FIELDS = ['startDate', 'endDate', 'createdAt', 'id'];

/** A total order, so that an activity has the same number on every phone. */
function compareOldestFirst(first, second) {
  const field = ORDER_FIELDS.find(name => first[name] !== second[name]) ?? 'id';
  return first[field] < second[field] ? -1 : 1;
}

/** Lists the printed fields by name, which keeps notes and scan locations out of the report. */
function createRow(activity, index) {
  const {id, title, providerName, type, category, startDate, endDate, hours, verified, learningOutcome} = activity;
  return {
    id,
    number: index + 1,
    title,
    providerName,
    type,
    category,
    startDate,
    endDate,
    hours,
    verified,
    learningOutcome: learningOutcome ?? '',
    evidenceCount: activity.evidence.length,
  };
}

export function countEvidenceFiles(activities) {
  return activities.reduce((total, activity) => total + activity.evidence.length, 0);
}

/** Collects everything that the summary PDF prints for `cycle`. `activities` may span several cycles. */
export function buildSummaryReport({activities, cycle, user, today}) {
  const cycleActivities = activities.filter(activity => isActivityInRange(activity, cycle));
  const preRegistrationActivities = cycleActivities.filter(activity => isBeforeFirstRegistration(activity, user));
  const {fullName, profession, division, registrationNo, registrationExpiry, firstRegistrationDate} = user;
  return {
    practitioner: {fullName, profession, division, registrationNo, registrationExpiry, firstRegistrationDate},
    cycle,
    producedDate: today,
    progress: calculateProgress({activities: cycleActivities, cycle, user, today}),
    years: listRegistrationYears(cycle, profession).map(year => ({
      ...year,
      ...calculateLoggedHours(cycleActivities, year),
    })),
    rows: cycleActivities.sort(compareOldestFirst).map(createRow),
    verifiedCount: cycleActivities.filter(activity => activity.verified).length,
    evidenceCount: countEvidenceFiles(cycleActivities),
    preRegistration: {activityCount: preRegistrationActivities.length, hours: sumHours(preRegistrationActivities)},
  };
}
