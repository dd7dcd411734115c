import {countDaysBetween, isCalendarDate} from './calendarDate.js';
import {LIMITS} from './limits.js';
import {DEFAULT_PROFESSION, PROFESSION_STANDARDS} from './professions.js';

export const EARLIEST_ACTIVITY_DATE = PROFESSION_STANDARDS[DEFAULT_PROFESSION].firstCycleStartDate;

/** Fields that cannot change while an activity is verified. */
export const VERIFIED_READ_ONLY_FIELDS = ['title', 'providerName', 'startDate', 'endDate'];

/** @typedef {{field: string, code: string, message: string, limit?: string | number}} ValidationIssue */

function createIssue(activity, field, code, constraint, limit) {
  return {field, code, limit, message: `${field} must ${constraint}, received ${activity[field]}`};
}

function validateDate(activity, field, today) {
  if (!isCalendarDate(activity[field])) {
    return createIssue(activity, field, 'date_invalid', 'be a calendar date in the format YYYY-MM-DD');
  }
  if (activity[field] < EARLIEST_ACTIVITY_DATE) {
    const constraint = `be on or after ${EARLIEST_ACTIVITY_DATE}`;
    return createIssue(activity, field, 'date_too_early', constraint, EARLIEST_ACTIVITY_DATE);
  }
  if (activity[field] > today) {
    return createIssue(activity, field, 'date_in_future', `be on or before ${today}`, today);
  }
  return null;
}

function validateDates(activity, today) {
  const issues = ['startDate', 'endDate'].map(field => validateDate(activity, field, today)).filter(Boolean);
  if (issues.length === 0 && activity.endDate < activity.startDate) {
    return [createIssue(activity, 'endDate', 'end_before_start', `be on or after startDate ${activity.startDate}`)];
  }
  return issues;
}

function validateHours(activity, maxHours) {
  if (!(activity.hours > 0)) {
    return [createIssue(activity, 'hours', 'hours_not_positive', 'be greater than 0')];
  }
  if (!Number.isInteger(activity.hours / LIMITS.hoursStep)) {
    return [createIssue(activity, 'hours', 'hours_off_step', `be a multiple of ${LIMITS.hoursStep}`)];
  }
  if (activity.hours > maxHours) {
    return [createIssue(activity, 'hours', 'hours_exceed_span', `be at most ${maxHours}`, maxHours)];
  }
  return [];
}

/**
 * Checks the dates and hours of `activity`. The form's joi schema and the server's zod schema both call it.
 * @returns {ValidationIssue[]} At most one issue per field.
 */
export function validateActivity(activity, today) {
  const dateIssues = validateDates(activity, today);
  const dayCount = dateIssues.length === 0 ? countDaysBetween(activity.startDate, activity.endDate) + 1 : Infinity;
  return [...dateIssues, ...validateHours(activity, dayCount * LIMITS.hoursPerDay)];
}

/** A verified activity stays verified only while its hours and category are the signed ones. */
export function isVerifiedAfterEdit(storedActivity, editedActivity) {
  return (
    storedActivity.verified &&
    storedActivity.hours === editedActivity.hours &&
    storedActivity.category === editedActivity.category
  );
}
