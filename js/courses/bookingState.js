import {hasCourseEnded, hasCourseStarted, isActivityForCourse, isCourseOffered} from 'cpd-rules';

export function findCourseActivity(activities, course) {
  return activities.find(activity => isActivityForCourse(activity, course));
}

/** @returns {'upcoming' | 'withdrawn' | 'in_progress' | 'logged' | 'attended' | 'absent' | 'unlogged'} */
export function getBookingState({course, status, reportedAbsent}, activities, now) {
  const hasEnded = hasCourseEnded(course, now);
  if (!hasEnded && !isCourseOffered(course)) {
    return 'withdrawn';
  }
  if (!hasCourseStarted(course, now) && status === 'booked') {
    return 'upcoming';
  }
  if (findCourseActivity(activities, course)) {
    return 'logged';
  }
  if (!hasEnded) {
    return 'in_progress';
  }
  if (status === 'attended') {
    return 'attended';
  }
  return reportedAbsent ? 'absent' : 'unlogged';
}
