import {useEffect} from 'react';
import {useIsForeground} from '../services/useIsForeground';
import {useIsOnline, useLocalValue} from '../sync';

const STALE_TIME_MS = 30_000;

export const queryKeys = {
  bookings: ['bookings'],
  courses: ['courses'],
  courseLists: ['courses', 'list'],
  getCourseList: filters => ['courses', 'list', filters],
  getCourse: courseId => ['courses', 'detail', courseId],
};

/**
 * Returns the options of every course and booking query. A query refetches stale data each time it is enabled, so it
 * refreshes when the connection, the app or its screen (`isVisible`) comes back.
 */
export function useQueryOptions(isVisible = true) {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  return {
    enabled: isOnline && isForeground && isVisible,
    staleTime: STALE_TIME_MS,
    networkMode: 'always',
    retry: false,
  };
}

/** Keeps the latest `data` on the phone as `name`, and returns what is stored: `{data, updatedAt}` or null. */
export function useStoredResult(name, data, updatedAt) {
  const [storedResult, setStoredResult] = useLocalValue(name, null);
  const isUnstored = data !== undefined && updatedAt !== storedResult?.updatedAt;
  useEffect(() => {
    if (isUnstored) {
      // A failed write loses only the offline copy.
      setStoredResult({data, updatedAt}).catch(() => {});
    }
  }, [isUnstored, data, updatedAt, setStoredResult]);
  return storedResult;
}

/** Returns why `query` has no current result, as an object with an ApiError `code`, or null. */
export function useQueryFailure(query) {
  const isOnline = useIsOnline();
  if (query.isFetching) {
    return null;
  }
  return isOnline ? query.error : {code: 'network_error'};
}
