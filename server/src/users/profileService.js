import {getLatestLocalDate} from 'cpd-rules';
import {createValidationError} from '../http/ApiError.js';
import {resolveDocumentEdit} from '../sync/documentEdits.js';
import {runUserTransaction} from './userTransaction.js';

export function updateProfile(dependencies, userId, changes) {
  const today = getLatestLocalDate(dependencies.clock.now());
  if (changes.firstRegistrationDate > today) {
    throw createValidationError({
      firstRegistrationDate: `firstRegistrationDate must be on or before ${today}, received ${changes.firstRegistrationDate}`,
    });
  }
  return runUserTransaction(dependencies, userId, ({repositories, clock}, user) =>
    repositories.users.updateUser(userId, resolveDocumentEdit(user, changes, clock.now())),
  );
}
