import {isCourseOffered} from 'cpd-rules';
import {createNotFoundError} from '../http/ApiError.js';
import {encodeCursor} from './courseSchemas.js';
import {getLocalSchedule} from './zonedTime.js';

export function addLocalSchedule(course) {
  return {...course, ...getLocalSchedule(course)};
}

export async function listCourses({repositories, clock}, {limit, ...filters}) {
  const courses = await repositories.courses.listUpcomingCourses({...filters, now: clock.now(), limit: limit + 1});
  const items = courses.slice(0, limit).map(addLocalSchedule);
  return {items, nextCursor: courses.length > limit ? encodeCursor(items.at(-1)) : null};
}

/** Throws 404 for a course that is unknown, unpublished or of a provider that is not partnered. */
export async function getOfferedCourse({repositories}, courseId) {
  const course = await repositories.courses.findCourse(courseId);
  if (!course || !isCourseOffered(course)) {
    throw createNotFoundError();
  }
  return addLocalSchedule(course);
}
