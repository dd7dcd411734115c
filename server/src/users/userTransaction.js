import {createUnauthorizedError} from '../auth/sessionService.js';

/**
 * Runs `callback(transactionDependencies, user)` in a transaction that holds the lock on the user's row.
 * Throws 401 `account_deleted` when the account was deleted after the request was authenticated.
 */
export function runUserTransaction(dependencies, userId, callback) {
  return dependencies.repositories.runTransaction(async repositories => {
    const user = await repositories.users.lockUser(userId);
    if (!user) {
      throw createUnauthorizedError('account_deleted');
    }
    return callback({...dependencies, repositories}, user);
  });
}
