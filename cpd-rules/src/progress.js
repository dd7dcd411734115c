import {countDaysBetween, countMonthsInRange} from './calendarDate.js';
import {isActivityInRange} from './cycle.js';
import {roundHours, sumHours} from './hours.js';
import {LIMITS} from './limits.js';
import {calculateRequiredHours} from './requirement.js';

function subtractHours(minuend, subtrahend) {
  return Math.max(0, roundHours(minuend - subtrahend));
}

/** Sums the activities whose `endDate` is in `range`, in total and by category. */
export function calculateLoggedHours(activities, range) {
  const activitiesInRange = activities.filter(activity => isActivityInRange(activity, range));
  return {
    activityCount: activitiesInRange.length,
    totalHours: sumHours(activitiesInRange),
    clinicalHours: sumHours(activitiesInRange.filter(activity => activity.category === 'clinical')),
    nonClinicalHours: sumHours(activitiesInRange.filter(activity => activity.category === 'non_clinical')),
  };
}

/** Rounds down to one decimal, so that 79.96% is never shown as 80%. */
function calculateClinicalPct({clinicalHours, totalHours}) {
  return totalHours === 0 ? 0 : Math.floor((clinicalHours * 1000) / totalHours) / 10;
}

function calculateMonthlyPace(outstandingHours, today, cycle) {
  const monthlyHours = outstandingHours / countMonthsInRange(today, cycle.endDate);
  return Math.ceil(monthlyHours / LIMITS.hoursStep) * LIMITS.hoursStep;
}

function getStatus({requiredHours, effectiveOutstandingHours, hasEnded}) {
  if (requiredHours === 0) {
    return 'not_registered';
  }
  if (effectiveOutstandingHours === 0) {
    return 'hours_met';
  }
  return hasEnded ? 'ended_short' : 'in_progress';
}

/**
 * Calculates every figure that the dashboard, the summary PDF and the reminders show for one cycle.
 * `activities` may span several cycles. The result includes the fields of `calculateRequiredHours`.
 */
export function calculateProgress({activities, cycle, user, today}) {
  const requirement = calculateRequiredHours(cycle, user);
  const logged = calculateLoggedHours(activities, cycle);
  const outstandingHours = subtractHours(requirement.requiredHours, logged.totalHours);
  const clinicalShortfallHours = subtractHours(requirement.clinicalMinimumHours, logged.clinicalHours);
  const effectiveOutstandingHours = Math.max(outstandingHours, clinicalShortfallHours);
  const nonClinicalExcessHours = subtractHours(logged.nonClinicalHours, requirement.nonClinicalCapHours);
  const hasEnded = today > cycle.endDate;
  return {
    ...requirement,
    ...logged,
    clinicalPct: calculateClinicalPct(logged),
    outstandingHours,
    clinicalShortfallHours,
    effectiveOutstandingHours,
    nonClinicalExcessHours,
    nonClinicalAvailableHours: subtractHours(requirement.nonClinicalCapHours, logged.nonClinicalHours),
    countedHours: subtractHours(logged.totalHours, nonClinicalExcessHours),
    daysLeft: hasEnded ? 0 : countDaysBetween(today, cycle.endDate),
    monthlyPaceHours: hasEnded ? 0 : calculateMonthlyPace(effectiveOutstandingHours, today, cycle),
    status: getStatus({requiredHours: requirement.requiredHours, effectiveOutstandingHours, hasEnded}),
  };
}
