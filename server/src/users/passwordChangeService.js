import {hashPassword} from '../auth/passwords.js';
import {attemptPassword} from '../auth/passwordService.js';
import {RATE_LIMITS, resetRateLimit} from '../auth/rateLimits.js';
import {MINUTE_MS} from '../clock.js';
import {ApiError} from '../http/ApiError.js';
import {runSessionTransaction} from './userTransaction.js';

/** For this long after a sign-in by emailed link, the link stands in for a forgotten password. */
export const PASSWORD_RECOVERY_WINDOW_MS = 30 * MINUTE_MS;

export async function requireCurrentPassword(dependencies, {user, sessionId}, currentPassword) {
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

export async function changePassword(dependencies, caller, {newPassword, currentPassword}) {
  await requireCurrentPassword(dependencies, caller, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await resetRateLimit(dependencies, RATE_LIMITS.passwordsPerEmail, caller.user.email);
  return runSessionTransaction(dependencies, caller, async ({repositories}, user) => {
    await repositories.sessions.deleteUserSessions(user.id, caller.sessionId);
    return repositories.users.updateUser(user.id, {passwordHash});
  });
}
