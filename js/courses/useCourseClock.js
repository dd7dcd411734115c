import {useSyncExternalStore} from 'react';
import {subscribeToClock} from './useNow';

/** Returns the current time in epoch milliseconds, and renders again when one of `courses` starts or ends. */
export function useCourseClock(courses) {
  const timestamps = courses.flatMap(course => [Date.parse(course.startsAt), Date.parse(course.endsAt)]);
  useSyncExternalStore(subscribeToClock, () => timestamps.filter(timestamp => timestamp <= Date.now()).length);
  return Date.now();
}
