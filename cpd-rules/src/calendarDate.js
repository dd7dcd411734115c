/** Arithmetic on calendar dates, which are `YYYY-MM-DD` strings and therefore compare with `<` and `>`. */

const MILLISECONDS_PER_HOUR = 3_600_000;
const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;
const MAX_UTC_OFFSET_HOURS = 14;

function formatUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns false for a malformed value and for a date that does not exist, such as 2025-02-30. */
export function isCalendarDate(value) {
  if (typeof value !== 'string' || !/^[1-9]\d{3}-\d{2}-\d{2}$/.test(value)) {
    return false;
  }
  const timestamp = Date.parse(value);
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === value;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns 0 for equal dates, and a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Counts the calendar months that the range touches; a partial month counts as a whole one. */
export function countMonthsInRange(startDate, endDate) {
  const getMonthIndex = date => getYear(date) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
}

/** Returns the calendar date of `instant` in the process's time zone. */
export function getLocalDate(instant) {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** Returns the calendar date of `instant` at UTC+14: the latest date that is "today" for any client. */
export function getLatestLocalDate(instant) {
  return formatUtcDate(instant.getTime() + MAX_UTC_OFFSET_HOURS * MILLISECONDS_PER_HOUR);
}
