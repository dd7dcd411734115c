import {addDays, calculateProgress, countDaysBetween, getCycleForDate, getLocalDate, isCourseOffered} from 'cpd-rules';
import moment from 'moment';
import {getDisplaySchedule} from '../courses/courseSchedule';
import {reminderStrings as strings} from '../strings/reminders';

export const RENEWAL_LEAD_DAYS = 30;
export const COURSE_LEAD_HOURS = 24;
const FIRE_HOUR = 9;
/** The other kinds add at most 12, so a plan stays below Android's limit of 50 triggers (iOS allows 64). */
const MAX_COURSE_REMINDER_COUNT = 36;

/**
 * @typedef {object} PlannedReminder
 * @property {string} key Its stable name, and the id of its notification.
 * @property {string} kind One of `REMINDER_KINDS`.
 * @property {number} fireAt Epoch milliseconds. A reminder whose `fireAt` has passed is due.
 * @property {number} expiresAt Epoch milliseconds at which it stops being true, or a later reminder replaces it.
 * @property {string} title
 * @property {string} body
 * @property {object} params What its screen needs; see reminderDestination.js.
 */

const getFireTime = date => moment(date).hour(FIRE_HOUR).valueOf();
const getEndOfDay = date => moment(addDays(date, 1)).valueOf();

function planShortfalls({cycle, progress}, leadDays, today) {
  if (progress.effectiveOutstandingHours === 0) {
    return [];
  }
  const getFireDate = dayCount => addDays(cycle.endDate, -dayCount);
  return [...new Set(leadDays)]
    .sort((first, second) => second - first)
    .map((dayCount, index, dayCounts) => ({
      key: `shortfall:${cycle.endDate}:${dayCount}`,
      kind: 'shortfall',
      fireAt: getFireTime(getFireDate(dayCount)),
      expiresAt:
        index + 1 < dayCounts.length ? getFireTime(getFireDate(dayCounts[index + 1])) : getEndOfDay(cycle.endDate),
      title: strings.shortfall.title(progress),
      body: strings.shortfall.body({
        progress,
        cycle,
        daysLeft: Math.min(dayCount, countDaysBetween(today, cycle.endDate)),
      }),
      params: {},
    }));
}

function planCycleEnd({cycle, progress}, user) {
  if (progress.status === 'not_registered' || cycle.endDate < getLocalDate(new Date(user.createdAt))) {
    return [];
  }
  const fireDate = addDays(cycle.endDate, 1);
  return {
    key: `cycle_end:${cycle.endDate}`,
    kind: 'cycle_end',
    fireAt: getFireTime(fireDate),
    expiresAt: getEndOfDay(fireDate),
    title: strings.cycleEnd.title(cycle),
    body: strings.cycleEnd.body,
    params: {cycleStartDate: cycle.startDate},
  };
}

function planRenewal({registrationExpiry}) {
  return {
    key: `registration_renewal:${registrationExpiry}`,
    kind: 'registration_renewal',
    fireAt: getFireTime(addDays(registrationExpiry, -RENEWAL_LEAD_DAYS)),
    expiresAt: getEndOfDay(registrationExpiry),
    title: strings.renewal.title,
    body: strings.renewal.body(registrationExpiry),
    params: {},
  };
}

/** The key holds the start, so a course that the provider moves is reminded of again. */
function planCourseStarts(bookings, now) {
  return bookings
    .filter(
      ({status, course}) => status === 'booked' && isCourseOffered(course) && moment(course.startsAt).isAfter(now),
    )
    .slice(0, MAX_COURSE_REMINDER_COUNT)
    .map(({course}) => ({
      key: `course_start:${course.id}:${course.startsAt}`,
      kind: 'course_start',
      fireAt: moment(course.startsAt).subtract(COURSE_LEAD_HOURS, 'hours').valueOf(),
      expiresAt: moment(course.startsAt).valueOf(),
      title: strings.courseStart.title(course),
      body: strings.courseStart.body(course, getDisplaySchedule(course)),
      params: {courseId: course.id},
    }));
}

/**
 * Returns the reminders that are due or still to come at `now`, soonest first, in the phone's time zone. The plan
 * covers the next cycle too, because nothing reschedules while the app stays closed. `bookings` are soonest first.
 * @returns {PlannedReminder[]}
 */
export function planReminders({now, user, activities, bookings, settings}) {
  const today = getLocalDate(new Date(now));
  const {startDate, endDate} = getCycleForDate(today, user.profession);
  const cycleStates = [addDays(startDate, -1), today, addDays(endDate, 1)]
    .map(date => getCycleForDate(date, user.profession))
    .map(cycle => ({cycle, progress: calculateProgress({activities, cycle, user, today})}));

  const leadDays = settings.shortfallEnabled ? settings.shortfallLeadDays : [];
  return [
    ...cycleStates.flatMap(cycleState => planShortfalls(cycleState, leadDays, today)),
    ...(settings.cycleEndEnabled ? cycleStates.flatMap(cycleState => planCycleEnd(cycleState, user)) : []),
    ...(settings.registrationRenewalEnabled ? [planRenewal(user)] : []),
    ...(settings.courseStartEnabled ? planCourseStarts(bookings, now) : []),
  ]
    .filter(({expiresAt}) => expiresAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
}
