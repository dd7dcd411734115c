import {calculateProgress, getCycleForDate} from 'cpd-rules';
import {useMemo} from 'react';
import {useToday} from '../services/useToday';
import {useActivities, useUser} from '../sync';

/** Returns `{cycle, progress}` for the cycle that contains `date`, which defaults to today. */
export function useCycleProgress(date) {
  const today = useToday();
  const user = useUser();
  const activities = useActivities();
  return useMemo(() => {
    const cycle = getCycleForDate(date ?? today, user.profession);
    return {cycle, progress: calculateProgress({activities, cycle, user, today})};
  }, [activities, date, today, user]);
}
