import {calculateRequiredHours, getCycleForDate, getLatestLocalDate, listCycles} from 'cpd-rules';
import {runUserTransaction} from '../users/userTransaction.js';

/** Returns the user's cycle that contains `date`, inserting it on first use. The caller holds the user's lock. */
export async function findOrCreateCycle({repositories}, user, date) {
  const range = getCycleForDate(date, user.profession ?? undefined);
  const cycles = await repositories.cycles.listCycles(user.id);
  return (
    cycles.find(cycle => cycle.startDate === range.startDate) ??
    repositories.cycles.insertCycle({userId: user.id, ...range})
  );
}

/** Lists the current cycle, every cycle since sign-up, and each earlier one that an activity has needed. */
export function listUserCycles(dependencies, userId) {
  return runUserTransaction(dependencies, userId, async (transaction, user) => {
    const today = getLatestLocalDate(transaction.clock.now());
    const signUpDate = getLatestLocalDate(user.createdAt);
    const [currentRange, ...earlierRanges] = listCycles(today, user.profession ?? undefined);
    for (const range of [currentRange, ...earlierRanges.filter(({endDate}) => endDate >= signUpDate)]) {
      await findOrCreateCycle(transaction, user, range.startDate);
    }
    const cycles = await transaction.repositories.cycles.listCycles(userId);
    return cycles.map(cycle => ({
      ...cycle,
      ...calculateRequiredHours(cycle, user),
      status: cycle.endDate < today ? 'closed' : 'active',
    }));
  });
}
