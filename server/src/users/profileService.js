import {getLatestLocalDate} from 'cpd-rules';
import {createValidationError} from '../http/ApiError.js';
import {runUserTransaction} from './userTransaction.js';

export function updateProfile(dependencies, userId, changes) {
  const today = getLatestLocalDate(dependencies.clock.now());
  if (changes.firstRegistrationDate > today) {
    throw createValidationError({
      firstRegistrationDate: `firstRegistrationDate must be on or before ${today}, received ${changes.firstRegistrationDate}`,
    });
  }
  return runUserTransaction(dependencies, userId, ({repositories}, user) =>
    Object.keys(changes).length === 0 ? user : repositories.users.updateUser(userId, changes),
  );
}
