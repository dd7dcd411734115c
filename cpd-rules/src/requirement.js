import {countMonthsInRange} from './calendarDate.js';
import {roundHours} from './hours.js';
import {DEFAULT_PROFESSION, PROFESSION_STANDARDS} from './professions.js';

function countRegisteredMonths(cycle, firstRegistrationDate) {
  if (firstRegistrationDate && firstRegistrationDate > cycle.endDate) {
    return 0;
  }
  const isDuringCycle = firstRegistrationDate && firstRegistrationDate > cycle.startDate;
  return countMonthsInRange(isDuringCycle ? firstRegistrationDate : cycle.startDate, cycle.endDate);
}

/**
 * Calculates what `user` owes for `cycle`. Only a first registration with the Board during the cycle pro-rates the
 * hours; a null `firstRegistrationDate` means the full requirement.
 */
export function calculateRequiredHours(cycle, user) {
  const standard = PROFESSION_STANDARDS[user.profession ?? DEFAULT_PROFESSION];
  const cycleMonths = countMonthsInRange(cycle.startDate, cycle.endDate);
  const monthsRemaining = countRegisteredMonths(cycle, user.firstRegistrationDate);
  const requiredHours = Math.ceil((standard.requiredHours * monthsRemaining) / cycleMonths);
  const clinicalMinimumHours = roundHours((requiredHours * standard.minClinicalPct) / 100);
  return {
    requiredHours,
    clinicalMinimumHours,
    nonClinicalCapHours: roundHours(requiredHours - clinicalMinimumHours),
    minClinicalPct: standard.minClinicalPct,
    fullRequiredHours: standard.requiredHours,
    monthsRemaining,
    cycleMonths,
    isProRated: monthsRemaining > 0 && monthsRemaining < cycleMonths,
  };
}

/** Such an activity still counts towards its cycle; the app and the summary point it out. */
export function isBeforeFirstRegistration(activity, {firstRegistrationDate}) {
  return Boolean(firstRegistrationDate) && activity.endDate < firstRegistrationDate;
}
