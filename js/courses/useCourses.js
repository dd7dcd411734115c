import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {hasCourseStarted, matchesCourseFilters} from 'cpd-rules';
import {useMemo} from 'react';
import {getCourse, listCourses} from '../api/courses';
import {useApiClient} from '../sync';
import {queryKeys, useQueryFailure, useQueryOptions, useStoredResult} from './queries';
import {useCourseClock} from './useCourseClock';

const STORED_COURSES_NAME = 'courses';
const MAX_STORED_COURSES = 90;
const SEAT_POLL_INTERVAL_MS = 15_000;

function isNotFoundError(error) {
  return error?.code === 'not_found';
}

function flattenPages(data) {
  return data?.pages.flatMap(page => page.items);
}

/**
 * Returns the upcoming `courses` that match `filters`. Until the server answers, they are the matches in the stored
 * unfiltered list, so filters and search also work offline. `updatedAt` is undefined when there is neither.
 */
export function useCourses(filters) {
  const client = useApiClient();
  const query = useInfiniteQuery({
    ...useQueryOptions(useIsFocused()),
    queryKey: queryKeys.getCourseList(filters),
    queryFn: ({pageParam, signal}) => listCourses(client, {...filters, cursor: pageParam}, signal),
    // Course Detail may have shown newer seats or a withdrawal, so each return to the list refreshes it.
    staleTime: 0,
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const fetchedCourses = useMemo(() => flattenPages(query.data), [query.data]);
  const isUnfiltered = !Object.values(filters).some(Boolean);
  const coursesToStore = useMemo(
    () => (isUnfiltered ? fetchedCourses?.slice(0, MAX_STORED_COURSES) : undefined),
    [isUnfiltered, fetchedCourses],
  );
  const storedResult = useStoredResult(STORED_COURSES_NAME, coursesToStore, query.dataUpdatedAt);
  const courses = fetchedCourses ?? storedResult?.data.filter(course => matchesCourseFilters(course, filters)) ?? [];
  const now = useCourseClock(courses);

  return {
    courses: courses.filter(course => !hasCourseStarted(course, now)),
    updatedAt: fetchedCourses ? query.dataUpdatedAt : storedResult?.updatedAt,
    isFetched: fetchedCourses !== undefined,
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    failure: useQueryFailure(query),
    refetch: () => query.refetch(),
    fetchNextPage: () => query.fetchNextPage(),
  };
}

/** Returns one `course`, polled so that its seats stay current. Until it is fetched, it is the copy from a list. */
export function useCourse(courseId) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const storedResult = useStoredResult(STORED_COURSES_NAME);
  const query = useQuery({
    ...useQueryOptions(useIsFocused()),
    queryKey: queryKeys.getCourse(courseId),
    queryFn: ({signal}) => getCourse(client, courseId, signal),
    staleTime: 0,
    // A refetch clears `error` until it is answered, which would offer a withdrawn course again on every poll.
    refetchInterval: ({state}) => (isNotFoundError(state.error) ? false : SEAT_POLL_INTERVAL_MS),
  });

  function findListedCourse() {
    const lists = queryClient.getQueriesData({queryKey: queryKeys.courseLists});
    const courses = [...lists.flatMap(([, data]) => flattenPages(data) ?? []), ...(storedResult?.data ?? [])];
    return courses.find(course => course.id === courseId);
  }

  return {
    course: query.data ?? findListedCourse(),
    isNotFound: isNotFoundError(query.error),
    failure: useQueryFailure(query),
    refetch: () => query.refetch(),
  };
}
