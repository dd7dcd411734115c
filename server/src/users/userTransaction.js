import {createUnauthorizedError} from '../auth/sessionService.js';
import {runTransaction} from '../database/runTransaction.js';

/**
 * Runs `callback(transaction, user)` in a transaction that holds the lock on the user's row.
 * Throws 401 `account_deleted` when the account was deleted after the request was authenticated.
 */
export function runUserTransaction(dependencies, userId, callback) {
  return runTransaction(dependencies, async transaction => {
    const user = await transaction.repositories.users.lockUser(userId);
    if (!user) {
      throw createUnauthorizedError('account_deleted');
    }
    return callback(transaction, user);
  });
}

/** Like `runUserTransaction`, and also throws a 401 when the session was revoked after authentication. */
export function runSessionTransaction(dependencies, {user, sessionId}, callback) {
  return runUserTransaction(dependencies, user.id, async (transaction, lockedUser) => {
    if (!(await transaction.repositories.sessions.findSession(sessionId))) {
      throw createUnauthorizedError('invalid_token');
    }
    return callback(transaction, lockedUser);
  });
}
