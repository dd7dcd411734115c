/** Mirrors the logbook's view into react-query. Values are wrapped, because a query's data cannot be undefined. */

const getQueryKey = (logbook, topic) => ['logbook', logbook.instanceId, topic];

export function getLocalQueryOptions(logbook, topic) {
  const readData = () => ({value: logbook.view.read(topic)});
  return {
    queryKey: getQueryKey(logbook, topic),
    queryFn: readData,
    initialData: readData,
    staleTime: Infinity,
    gcTime: Infinity,
    // Local data needs no connection.
    networkMode: 'always',
    // The view keeps unchanged values identical, so comparing the whole log on each save would gain nothing.
    structuralSharing: false,
  };
}

/** Updates the queries that a screen has used; any other topic is read when it is first needed. */
export function publishToQueryCache(logbook, queryClient) {
  logbook.view.subscribe(topic => {
    queryClient.setQueryData(getQueryKey(logbook, topic), data => data && {value: logbook.view.read(topic)});
  });
}
