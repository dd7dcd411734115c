import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {listBookings} from '../api/bookings';
import {useApiClient} from '../sync';
import {queryKeys, useQueryFailure, useQueryOptions, useStoredResult} from './queries';

/**
 * Returns the user's `bookings` that are not cancelled, each with its `course`, soonest first. Offline, they are the
 * last ones fetched. `updatedAt` is the time of that fetch, and is undefined until this phone has made one.
 */
export function useBookings({isVisible} = {}) {
  const client = useApiClient();
  const query = useQuery({
    ...useQueryOptions(isVisible),
    queryKey: queryKeys.bookings,
    queryFn: async ({signal}) => (await listBookings(client, signal)).items,
  });
  const storedResult = useStoredResult('bookings', query.data, query.dataUpdatedAt);
  const allBookings = query.data ?? storedResult?.data;
  return {
    bookings: useMemo(() => (allBookings ?? []).filter(booking => booking.status !== 'cancelled'), [allBookings]),
    updatedAt: query.data ? query.dataUpdatedAt : storedResult?.updatedAt,
    failure: useQueryFailure(query),
    refetch: () => query.refetch(),
  };
}
