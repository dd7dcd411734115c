import {addDays, getYear} from './calendarDate.js';
import {DEFAULT_PROFESSION, PROFESSION_STANDARDS} from './professions.js';

/** @typedef {{startDate: string, endDate: string}} DateRange Both dates are inclusive. */

function getYearRange(startYear, yearCount, firstCycleStartDate) {
  const monthAndDay = firstCycleStartDate.slice(4);
  return {
    startDate: `${startYear}${monthAndDay}`,
    endDate: addDays(`${startYear + yearCount}${monthAndDay}`, -1),
  };
}

/** Returns the year in which the registration year that contains `date` starts. */
function getRegistrationStartYear(date, firstCycleStartDate) {
  return date.slice(4) >= firstCycleStartDate.slice(4) ? getYear(date) : getYear(date) - 1;
}

/** @returns {DateRange} The cycle that contains `date`. */
export function getCycleForDate(date, profession = DEFAULT_PROFESSION) {
  const {cycleYears, firstCycleStartDate} = PROFESSION_STANDARDS[profession];
  const firstYear = getYear(firstCycleStartDate);
  const cycleIndex = Math.floor((getRegistrationStartYear(date, firstCycleStartDate) - firstYear) / cycleYears);
  return getYearRange(firstYear + cycleIndex * cycleYears, cycleYears, firstCycleStartDate);
}

/** @returns {DateRange} The registration year (1 December to 30 November) that contains `date`. */
export function getRegistrationYearForDate(date, profession = DEFAULT_PROFESSION) {
  const {firstCycleStartDate} = PROFESSION_STANDARDS[profession];
  return getYearRange(getRegistrationStartYear(date, firstCycleStartDate), 1, firstCycleStartDate);
}

/** @returns {DateRange[]} The registration years of `cycle`, oldest first. */
export function listRegistrationYears(cycle, profession = DEFAULT_PROFESSION) {
  const {cycleYears, firstCycleStartDate} = PROFESSION_STANDARDS[profession];
  return Array.from({length: cycleYears}, (_, index) =>
    getYearRange(getYear(cycle.startDate) + index, 1, firstCycleStartDate),
  );
}

/** @returns {DateRange[]} Every cycle from the one that contains `today` back to the first, newest first. */
export function listCycles(today, profession = DEFAULT_PROFESSION) {
  const {firstCycleStartDate} = PROFESSION_STANDARDS[profession];
  const cycles = [getCycleForDate(today, profession)];
  while (cycles[cycles.length - 1].startDate > firstCycleStartDate) {
    cycles.push(getCycleForDate(addDays(cycles[cycles.length - 1].startDate, -1), profession));
  }
  return cycles;
}

/** An activity belongs to the range that contains its `endDate`. */
export function isActivityInRange(activity, range) {
  return activity.endDate >= range.startDate && activity.endDate <= range.endDate;
}
