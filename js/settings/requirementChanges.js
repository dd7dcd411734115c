import {calculateRequiredHours, listCycles} from 'cpd-rules';

/** Returns `{cycle, previous, next}`, newest first, for each cycle whose required hours the new date would change. */
export function listRequirementChanges(user, firstRegistrationDate, today) {
  return listCycles(today, user.profession)
    .map(cycle => ({
      cycle,
      previous: calculateRequiredHours(cycle, user),
      next: calculateRequiredHours(cycle, {...user, firstRegistrationDate}),
    }))
    .filter(({previous, next}) => previous.requiredHours !== next.requiredHours);
}
