import {useNavigation, useRoute} from '@react-navigation/native';
import {getCycleForDate} from 'cpd-rules';
import {useLayoutEffect, useMemo, useState} from 'react';
import {useToday} from '../services/useToday';
import {useActivities, useUser} from '../sync';
import {createActivitySearch, filterActivities} from './activityFilters';

/** `cycleDate` is any date in the cycle, `ALL_CYCLES`, or null to follow the current cycle. */
const DEFAULT_CHOICES = {cycleDate: null, category: null, evidence: null, selection: null};
export const ALL_CYCLES = 'all';

function toChoices({cycleStartDate, evidence = null, activityIds, filterLabel}) {
  return {
    ...DEFAULT_CHOICES,
    cycleDate: cycleStartDate ?? (activityIds ? ALL_CYCLES : null),
    evidence,
    selection: activityIds ? {activityIds, label: filterLabel} : null,
  };
}

/** Holds the list's search text and filters, and returns the `activities` that match them. */
export function useActivityFilters() {
  const navigation = useNavigation();
  const {params} = useRoute();
  const today = useToday();
  const {profession} = useUser();
  const allActivities = useActivities();
  const [searchActivities] = useState(createActivitySearch);
  const [searchText, setSearchText] = useState('');
  const [choices, setChoices] = useState(DEFAULT_CHOICES);

  // A link replaces the search and every filter. Its params are then removed, so that the same link works again.
  useLayoutEffect(() => {
    if (params && Object.keys(params).length > 0) {
      setChoices(toChoices(params));
      setSearchText('');
      navigation.replaceParams({});
    }
  }, [navigation, params]);

  const filters = useMemo(() => {
    const {cycleDate, ...otherChoices} = choices;
    return {...otherChoices, cycle: cycleDate === ALL_CYCLES ? null : getCycleForDate(cycleDate ?? today, profession)};
  }, [choices, profession, today]);
  const filteredActivities = useMemo(() => filterActivities(allActivities, filters), [allActivities, filters]);
  const activities = useMemo(
    () => searchActivities(filteredActivities, searchText),
    [filteredActivities, searchActivities, searchText],
  );

  return {
    activities,
    filters,
    searchText,
    setSearchText,
    updateFilters: changes => setChoices(current => ({...current, ...changes})),
    countMatchesInAllCycles: () =>
      searchActivities(filterActivities(allActivities, {...filters, cycle: null}), searchText).length,
    /** Keeps the cycle. */
    clearFilters() {
      setChoices(({cycleDate}) => ({...DEFAULT_CHOICES, cycleDate}));
      setSearchText('');
    },
  };
}
