import {courseStrings} from './courses';
import {formatCount, formatCycleYears, formatLongDate, formatNumber} from './format';

function isOnlyClinicalOutstanding({clinicalShortfallHours, effectiveOutstandingHours, outstandingHours}) {
  return clinicalShortfallHours === effectiveOutstandingHours && effectiveOutstandingHours > outstandingHours;
}

function describeClinicalShare(progress) {
  const hasShare = progress.clinicalShortfallHours > 0 && !isOnlyClinicalOutstanding(progress);
  return hasShare ? `At least ${formatNumber(progress.clinicalShortfallHours)} must be clinical. ` : '';
}

export const reminderStrings = {
  shortfall: {
    title: progress =>
      `${formatCount(progress.effectiveOutstandingHours, isOnlyClinicalOutstanding(progress) ? 'clinical hour' : 'hour')} outstanding`,
    body: ({progress, cycle, daysLeft}) =>
      `${describeClinicalShare(progress)}Your CPD cycle ends ${daysLeft === 0 ? 'today' : `in ${formatCount(daysLeft, 'day')}`}, on ${formatLongDate(cycle.endDate)}.`,
  },
  cycleEnd: {
    title: cycle => `Your ${formatCycleYears(cycle)} cycle has closed`,
    body: 'Your CPD summary is ready. Keep a copy for five years in case of an audit.',
  },
  renewal: {
    title: 'Time to renew your registration',
    body: expiry => `It expires on ${formatLongDate(expiry)}. Renew with Ahpra by then.`,
  },
  courseStart: {
    title: course => `Coming up: ${course.title}`,
    body: (course, schedule) =>
      [
        `${courseStrings.formatDates(schedule)}, ${courseStrings.formatTimes(schedule)}`,
        course.mode === 'online' ? courseStrings.modes.online : course.venueText,
      ]
        .filter(Boolean)
        .join(' · '),
  },
  bannerActions: {shortfall: 'Find a course', registration_renewal: 'Update expiry date', course_start: 'View course'},
  permission: {
    title: 'Get a reminder before each deadline',
    message:
      'Cuspid can tell you when hours are outstanding, your renewal is due or a booked course is about to start.',
    allow: 'Turn on notifications',
    postpone: 'Not now',
    offTitle: 'Notifications are off',
    offMessage: 'Reminders only show on your dashboard, when you open Cuspid.',
  },
  settings: {
    title: 'Reminders',
    notPulled: 'Your reminder settings will show once this phone has connected.',
    shortfall: {title: 'Hours outstanding', subtitle: 'Days before the cycle ends'},
    leadDays: dayCount => `${formatCount(dayCount, 'day')} before the cycle ends`,
    cycleEnd: {title: 'End of cycle', subtitle: 'When your summary is ready'},
    renewal: dayCount => ({
      title: 'Registration renewal',
      subtitle: `${formatCount(dayCount, 'day')} before it expires`,
    }),
    courseStart: hours => ({title: 'Booked courses', subtitle: `${formatCount(hours, 'hour')} before they start`}),
  },
};
