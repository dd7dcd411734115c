import {useLocalValue} from '../sync';

/** Returns `[date, setDate]`: the start of the earliest cycle that the user said they were registered for in full. */
export function useRegisteredSinceDate() {
  return useLocalValue('registeredSinceDate', null);
}
