import {getYear, roundHours} from 'cpd-rules';
import moment from 'moment';

/** `Date.parse` reads YYYY-MM-DD as UTC. moment's own parser runs in JavaScript, and would dominate a long report. */
function formatCalendarDate(date, pattern) {
  return moment.utc(Date.parse(date)).format(pattern);
}

/** "4 Dec 2026" */
export function formatDate(date) {
  return formatCalendarDate(date, 'D MMM YYYY');
}

/** "4 December 2026" */
export function formatLongDate(date) {
  return formatCalendarDate(date, 'D MMMM YYYY');
}

/** "Fri 4 Dec 2026" */
export function formatWeekdayDate(date) {
  return formatCalendarDate(date, 'ddd D MMM YYYY');
}

/** "4 Dec 2026", "20–21 Aug 2026", "30 Aug – 2 Sep 2026" or "1 Dec 2025 – 30 Nov 2028" */
export function formatDateRange({startDate, endDate}) {
  if (startDate === endDate) {
    return formatDate(endDate);
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatCalendarDate(startDate, 'D')}–${formatDate(endDate)}`;
  }
  const startPattern = getYear(startDate) === getYear(endDate) ? 'D MMM' : 'D MMM YYYY';
  return `${formatCalendarDate(startDate, startPattern)} – ${formatDate(endDate)}`;
}

/** "2025–2028" */
export function formatCycleYears({startDate, endDate}) {
  return `${getYear(startDate)}–${getYear(endDate)}`;
}

/** "8:15 am" for an instant today, otherwise "4 Dec 2026, 8:15 am"; in the phone's time zone. */
export function formatRecentInstant(instant) {
  return moment(instant).format(moment(instant).isSame(moment(), 'day') ? 'h:mm a' : 'D MMM YYYY, h:mm a');
}

/** "1,250" or "27.5", with at most two decimals. */
export function formatNumber(value) {
  return String(roundHours(value)).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** "6.5 h" */
export function formatHours(hours) {
  return `${formatNumber(hours)} h`;
}

/** "1 activity" or "7 activities" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatActivityCount(count) {
  return formatCount(count, 'activity', 'activities');
}
