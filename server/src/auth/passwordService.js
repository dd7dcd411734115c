import {runTransaction} from '../database/runTransaction.js';
import {ApiError} from '../http/ApiError.js';
import {enqueueLinkEmail} from '../links/linkDelivery.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {enforceRateLimit, RATE_LIMITS, resetRateLimit} from './rateLimits.js';
import {createUnauthorizedError, startSession} from './sessionService.js';

/** Compares `password` with `passwordHash`, which may be absent. Only failed attempts count towards the limit. */
export async function attemptPassword(dependencies, {email, passwordHash}, password) {
  await enforceRateLimit(dependencies, RATE_LIMITS.passwordsPerEmail, email);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) {
    await resetRateLimit(dependencies, RATE_LIMITS.passwordsPerEmail, email);
  }
  return isCorrect;
}

export async function signUp(dependencies, {email, password}, clientAddress) {
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerAddress, clientAddress);
  await enforceRateLimit(dependencies, RATE_LIMITS.signUpsPerEmail, email);
  const passwordHash = await hashPassword(password);
  return runTransaction(dependencies, async transaction => {
    const user = await transaction.repositories.users.insertUser({
      email,
      passwordHash,
      createdAt: dependencies.clock.now(),
    });
    if (!user) {
      throw new ApiError(409, 'email_taken');
    }
    await enqueueLinkEmail(transaction, {purpose: 'confirm_email', email, userId: user.id});
    return startSession(transaction, user.id);
  });
}

export async function logIn(dependencies, {email, password}, clientAddress) {
  await enforceRateLimit(dependencies, RATE_LIMITS.passwordsPerAddress, clientAddress);
  const user = await dependencies.repositories.users.findUserByEmail(email);
  if (!(await attemptPassword(dependencies, user ?? {email}, password))) {
    throw createUnauthorizedError('invalid_credentials');
  }
  return runTransaction(dependencies, async transaction => {
    // The password may have been changed or removed during the comparison.
    const lockedUser = await transaction.repositories.users.lockUser(user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw createUnauthorizedError('invalid_credentials');
    }
    return startSession(transaction, user.id);
  });
}
