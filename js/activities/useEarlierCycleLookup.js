import {getCycleForDate} from 'cpd-rules';
import {useToday} from '../services/useToday';
import {useUser} from '../sync';

/** Returns `findEarlierCycle(date)`: the cycle that contains `date` when that cycle has ended, otherwise null. */
export function useEarlierCycleLookup() {
  const today = useToday();
  const {profession} = useUser();
  return function findEarlierCycle(date) {
    const cycle = getCycleForDate(date, profession);
    return cycle.endDate < today ? cycle : null;
  };
}
