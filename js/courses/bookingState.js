import {hasCourseEnded, hasCourseStarted, isActivityForCourse, isCourseOffered, sumHours} from 'cpd-rules';

export function findCourseActivity(activities, course) {
  return activities.find(activity => isActivityForCourse(activity, course));
}

/** A multi-day course may have one code per day, so its activities can cover only part of its hours. */
function isFullyLogged(activities, course) {
  return sumHours(activities.filter(activity => isActivityForCourse(activity, course))) >= course.hours;
}

/** @returns {'upcoming' | 'withdrawn' | 'in_progress' | 'logged' | 'attended' | 'absent' | 'unlogged'} */
export function getBookingState({course, status, reportedAbsent}, activities, now) {
  if (!hasCourseStarted(course, now) && status === 'booked') {
    return isCourseOffered(course) ? 'upcoming' : 'withdrawn';
  }
  const isLogged = findCourseActivity(activities, course) !== undefined;
  if (!hasCourseEnded(course, now)) {
    if (!isCourseOffered(course)) {
      return isLogged ? 'logged' : 'withdrawn';
    }
    return isFullyLogged(activities, course) ? 'logged' : 'in_progress';
  }
  if (isLogged) {
    return 'logged';
  }
  if (status === 'attended') {
    return 'attended';
  }
  return reportedAbsent ? 'absent' : 'unlogged';
}
