import {getLatestLocalDate} from 'cpd-rules';
import {createValidationError} from '../http/ApiError.js';
import {runUserTransaction} from './userTransaction.js';

const REGISTRATION_FIELDS = ['profession', 'firstRegistrationDate'];

export function updateProfile(dependencies, userDataModules, userId, changes) {
  const today = getLatestLocalDate(dependencies.clock.now());
  if (changes.firstRegistrationDate > today) {
    throw createValidationError({
      firstRegistrationDate: `firstRegistrationDate must be on or before ${today}, received ${changes.firstRegistrationDate}`,
    });
  }
  return runUserTransaction(dependencies, userId, async (transaction, storedUser) => {
    if (Object.keys(changes).length === 0) {
      return storedUser;
    }
    const user = await transaction.repositories.users.updateUser(userId, changes);
    if (REGISTRATION_FIELDS.some(field => user[field] !== storedUser[field])) {
      for (const module of userDataModules) {
        await module.onRegistrationChange?.(transaction, user);
      }
    }
    return user;
  });
}
