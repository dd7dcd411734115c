import {normalizeSearchText, splitSearchTerms} from './searchText.js';

/** An attendance code is valid from `hoursBeforeStart` before its course starts to `hoursAfterEnd` after it ends. */
export const CODE_VALIDITY = {hoursBeforeStart: 2, hoursAfterEnd: 24};

export const COURSE_SEARCH_LENGTH = 120;

/** Only an offered course is listed, can be booked and has valid codes. */
export function isCourseOffered(course) {
  return course.published && course.provider.partnered;
}

export function hasCourseStarted(course, now) {
  return new Date(course.startsAt) <= now;
}

export function hasCourseEnded(course, now) {
  return new Date(course.endsAt) <= now;
}

export function countSeatsLeft(course) {
  return Math.max(0, course.capacity - course.bookedCount);
}

/** Returns the activity fields that describe attendance at the whole of `course`. */
export function getCourseActivityFields(course) {
  return {
    courseId: course.id,
    title: course.title,
    providerName: course.provider.name,
    type: course.mode === 'online' ? 'webinar' : 'course',
    category: course.category,
    startDate: course.startDate,
    endDate: course.endDate,
    hours: course.hours,
  };
}

/** An activity records a course when it has the course's id, or the course's title and one of its dates. */
export function isActivityForCourse(activity, course) {
  if (activity.courseId === course.id) {
    return true;
  }
  const sharesDate = activity.startDate <= course.endDate && activity.endDate >= course.startDate;
  return sharesDate && normalizeSearchText(activity.title) === normalizeSearchText(course.title);
}

/** Applies the filters of `GET /courses` to a course in memory. Every word of `search` must occur. */
export function matchesCourseFilters(course, {category, mode, search = ''}) {
  const courseText = normalizeSearchText([course.title, course.provider.name, course.venueText].join(' '));
  return (
    (!category || course.category === category) &&
    (!mode || course.mode === mode) &&
    splitSearchTerms(search).every(term => courseText.includes(term))
  );
}
