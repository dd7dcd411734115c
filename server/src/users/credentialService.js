import {hashPassword} from '../auth/passwords.js';
import {attemptPassword} from '../auth/passwordService.js';
import {enforceRateLimit, RATE_LIMITS, resetRateLimit} from '../auth/rateLimits.js';
import {MINUTE_MS} from '../clock.js';
import {ApiError} from '../http/ApiError.js';
import {enqueueLinkEmail} from '../links/linkDelivery.js';
import {setUserEmail} from './setUserEmail.js';
import {runSessionTransaction} from './userTransaction.js';

/** For this long after a sign-in by emailed link, the link stands in for a forgotten password. */
export const PASSWORD_RECOVERY_WINDOW_MS = 30 * MINUTE_MS;

async function requireCurrentPassword(dependencies, {user, sessionId}, currentPassword) {
  const session = await dependencies.repositories.sessions.findSession(sessionId);
  const isRecovering =
    session?.linkVerifiedAt && dependencies.clock.now() - session.linkVerifiedAt < PASSWORD_RECOVERY_WINDOW_MS;
  if (!user.passwordHash || isRecovering) {
    return;
  }
  if (!currentPassword) {
    throw new ApiError(403, 'current_password_required');
  }
  if (!(await attemptPassword(dependencies, user, currentPassword))) {
    throw new ApiError(403, 'wrong_password');
  }
}

async function enforceLinkLimits(dependencies, user, email) {
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerUser, user.id);
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerEmail, email);
}

export async function changePassword(dependencies, caller, {newPassword, currentPassword}) {
  await requireCurrentPassword(dependencies, caller, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await resetRateLimit(dependencies, RATE_LIMITS.passwordsPerEmail, caller.user.email);
  return runSessionTransaction(dependencies, caller, async ({repositories}, user) => {
    await repositories.sessions.deleteUserSessions(user.id, caller.sessionId);
    return repositories.users.updateUser(user.id, {passwordHash});
  });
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
  await enforceLinkLimits(dependencies, caller.user, email);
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
  await enforceLinkLimits(dependencies, caller.user, caller.user.pendingEmail ?? caller.user.email);
  await runSessionTransaction(dependencies, caller, enqueueConfirmation);
}
