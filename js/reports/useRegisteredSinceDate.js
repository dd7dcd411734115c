import {useToday} from '../services/useToday';
import {useLocalValue, useUser} from '../sync';

/** Returns `[date, setDate]`: the start of the earliest cycle that the user said they were registered for in full. */
export function useRegisteredSinceDate() {
  return useLocalValue('registeredSinceDate', null);
}

/** Onboarding asks only about the current cycle, so an earlier one's required hours are unknown until the user answers. */
export function useIsRequirementKnown(cycle) {
  const {firstRegistrationDate} = useUser();
  const today = useToday();
  const [registeredSinceDate] = useRegisteredSinceDate();
  const isConfirmed = registeredSinceDate !== null && registeredSinceDate <= cycle.startDate;
  return today <= cycle.endDate || Boolean(firstRegistrationDate) || isConfirmed;
}
