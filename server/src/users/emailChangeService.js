import {enforceRateLimit, RATE_LIMITS} from '../auth/rateLimits.js';
import {isUniqueViolation} from '../database/errors.js';
import {ApiError} from '../http/ApiError.js';
import {enqueueLinkEmail} from '../links/linkDelivery.js';
import {enqueueEmailChangeNotice} from './emailChangeNotice.js';
import {requireCurrentPassword} from './passwordChangeService.js';
import {runSessionTransaction} from './userTransaction.js';

async function enforceConfirmationLimits(dependencies, user, email) {
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerUser, user.id);
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerEmail, email);
}

/** Call it with the user locked. Links that were sent to the previous email stop working. */
async function setUserEmail({repositories}, user, {email, emailConfirmed}) {
  await repositories.emailLinks.deleteLinksByEmail(user.email);
  try {
    return await repositories.users.updateUser(user.id, {email, emailConfirmed, pendingEmail: null});
  } catch (error) {
    throw isUniqueViolation(error) ? new ApiError(409, 'email_taken') : error;
  }
}

async function setPendingEmail({repositories}, user, pendingEmail) {
  await repositories.emailLinks.deleteUnusedLinks(user.id, 'change_email');
  return repositories.users.updateUser(user.id, {pendingEmail});
}

/** Replaces an unconfirmed email at once. A confirmed one stays until the link sent to `email` is opened. */
export async function changeEmail(dependencies, caller, {email, currentPassword}) {
  if (email === caller.user.email) {
    return runSessionTransaction(dependencies, caller, (transaction, user) => setPendingEmail(transaction, user, null));
  }
  if (caller.user.emailConfirmed) {
    await requireCurrentPassword(dependencies, caller, currentPassword);
  }
  await enforceConfirmationLimits(dependencies, caller.user, email);
  return runSessionTransaction(dependencies, caller, async (transaction, user) => {
    if (await transaction.repositories.users.findUserByEmail(email)) {
      throw new ApiError(409, 'email_taken');
    }
    const changedUser = user.emailConfirmed
      ? await setPendingEmail(transaction, user, email)
      : await setUserEmail(transaction, user, {email, emailConfirmed: false});
    await enqueueConfirmation(transaction, changedUser);
    return changedUser;
  });
}

async function enqueueConfirmation(transaction, {id, email, emailConfirmed, pendingEmail}) {
  if (pendingEmail) {
    await enqueueLinkEmail(transaction, {purpose: 'change_email', email: pendingEmail, userId: id});
  } else if (!emailConfirmed) {
    await enqueueLinkEmail(transaction, {purpose: 'confirm_email', email, userId: id});
  }
}

export async function resendConfirmation(dependencies, caller) {
  await enforceConfirmationLimits(dependencies, caller.user, caller.user.pendingEmail ?? caller.user.email);
  await runSessionTransaction(dependencies, caller, enqueueConfirmation);
}

/** Call it with the user locked, once the link that was sent to `email` is used. */
export async function completeEmailChange(transaction, user, email) {
  await setUserEmail(transaction, user, {email, emailConfirmed: true});
  await transaction.repositories.emailLinks.deleteUnusedLinks(user.id, 'change_email');
  await enqueueEmailChangeNotice(transaction, user);
}
