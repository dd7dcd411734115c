import {useElapsedCount} from '../services/useElapsedCount';

/** Returns the current time in epoch milliseconds, and renders again when one of `courses` starts or ends. */
export function useCourseClock(courses) {
  useElapsedCount(courses.flatMap(course => [Date.parse(course.startsAt), Date.parse(course.endsAt)]));
  return Date.now();
}
