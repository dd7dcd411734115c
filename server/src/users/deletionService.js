import {addMilliseconds, DAY_MS} from '../clock.js';
import {runTransaction} from '../database/runTransaction.js';
import {enqueueLinkEmail} from '../links/linkDelivery.js';
import {enforceLinkRequestLimits, findUsableLink} from '../links/linkService.js';
import {runSessionTransaction, runUserTransaction} from './userTransaction.js';

/** For this long, the account's tokens are answered `account_deleted`, which tells its phones to erase their data. */
export const DELETED_TOKEN_RETENTION_MS = 30 * DAY_MS;

async function eraseUser(transaction, userDataModules, user) {
  const {repositories, clock} = transaction;
  for (const module of userDataModules) {
    await module.onAccountDeletion?.(transaction, user);
  }
  await repositories.sessions.insertDeletedAccountTokens(
    user.id,
    addMilliseconds(clock.now(), DELETED_TOKEN_RETENTION_MS),
  );
  await repositories.emailLinks.deleteLinksByEmail(user.email);
  await repositories.users.deleteUser(user.id);
}

/** Restoring a backup brings deleted accounts back. The operator finds them by this entry. */
function logDeletion({logger}, userId) {
  logger.warn({userId}, 'account deleted');
}

export async function deleteAccount(dependencies, userDataModules, caller) {
  await runSessionTransaction(dependencies, caller, (transaction, user) =>
    eraseUser(transaction, userDataModules, user),
  );
  logDeletion(dependencies, caller.user.id);
}

/** Emails a deletion link when `email` has an account. The caller's response must not depend on which it was. */
export async function requestAccountDeletion(dependencies, email, clientAddress) {
  await enforceLinkRequestLimits(dependencies, email, clientAddress);
  await runTransaction(dependencies, async transaction => {
    const user = await transaction.repositories.users.lockUserByEmail(email);
    if (user) {
      await enqueueLinkEmail(transaction, {purpose: 'delete_account', email, userId: user.id});
    }
  });
}

export function findDeletionLink(dependencies, token) {
  return findUsableLink(dependencies, token, ['delete_account']);
}

export async function deleteAccountByLink(dependencies, userDataModules, token) {
  const {userId} = await findDeletionLink(dependencies, token);
  await runUserTransaction(dependencies, userId, async (transaction, user) => {
    // A change of email may have revoked the link before the user was locked.
    await findDeletionLink(transaction, token);
    await eraseUser(transaction, userDataModules, user);
  });
  logDeletion(dependencies, userId);
}
