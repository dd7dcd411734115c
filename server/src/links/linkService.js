import {enforceRateLimit, RATE_LIMITS} from '../auth/rateLimits.js';
import {startSession} from '../auth/sessionService.js';
import {hashToken} from '../auth/tokens.js';
import {runTransaction} from '../database/runTransaction.js';
import {ApiError} from '../http/ApiError.js';
import {completeEmailChange} from '../users/emailChangeService.js';
import {enqueueLinkEmail} from './linkDelivery.js';
import {APP_LINK_PURPOSES} from './linkPurposes.js';

export async function enforceLinkRequestLimits(dependencies, email, clientAddress) {
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerAddress, clientAddress);
  await enforceRateLimit(dependencies, RATE_LIMITS.linksPerEmail, email);
}

/** Does the same work whether or not `email` has an account. */
export async function requestSignInLink(dependencies, {email, purpose}, clientAddress) {
  await enforceLinkRequestLimits(dependencies, email, clientAddress);
  await runTransaction(dependencies, transaction => enqueueLinkEmail(transaction, {purpose, email}));
}

/** Returns the link without using it, or throws a 410. An unknown token counts as expired, since old links are deleted. */
export async function findUsableLink({repositories, clock}, token, purposes) {
  const link = await repositories.emailLinks.findLinkByToken(hashToken(token));
  if (link?.usedAt) {
    throw new ApiError(410, 'link_used');
  }
  if (!purposes.includes(link?.purpose) || link.expiresAt <= clock.now()) {
    throw new ApiError(410, 'link_expired');
  }
  return link;
}

export async function previewLink(dependencies, token) {
  const link = await findUsableLink(dependencies, token, APP_LINK_PURPOSES);
  const user = await dependencies.repositories.users.findUserByEmail(link.email);
  const userId = link.userId ?? user?.id ?? null;
  return {...link, userId, isAccountUnconfirmed: user?.id === userId && !user.emailConfirmed};
}

async function lockOrCreateUser({repositories: {users}, clock}, link) {
  if (link.userId) {
    return users.lockUser(link.userId);
  }
  const newUser = await users.insertUser({email: link.email, emailConfirmed: true, createdAt: clock.now()});
  return newUser ?? users.lockUserByEmail(link.email);
}

async function confirmEmail({repositories}, user, isUserSignedIn) {
  if (!isUserSignedIn) {
    // Whoever chose the password has not proved that the email is theirs, so they lose their access.
    await repositories.sessions.deleteUserSessions(user.id);
    await repositories.users.updateUser(user.id, {passwordHash: null});
  }
  await repositories.users.updateUser(user.id, {emailConfirmed: true});
  await repositories.emailLinks.deleteUnusedLinks(user.id, 'confirm_email');
}

/**
 * Uses the link and returns the tokens of a new session.
 * @param {string} [signedInUserId] The user whose bearer token came with the request.
 */
export function verifyLink(dependencies, token, signedInUserId) {
  return runTransaction(dependencies, async transaction => {
    const now = transaction.clock.now();
    const link = await findUsableLink(transaction, token, APP_LINK_PURPOSES);
    // The new address may be mistyped, so its link alone must not open the account.
    if (link.purpose === 'change_email' && link.userId !== signedInUserId) {
      throw new ApiError(403, 'sign_in_required');
    }

    const user = await lockOrCreateUser(transaction, link);
    if (!(await transaction.repositories.emailLinks.updateUnusedLink(link.id, {usedAt: now}))) {
      throw new ApiError(410, 'link_used');
    }
    if (link.purpose === 'change_email') {
      await completeEmailChange(transaction, user, link.email);
    } else if (!user.emailConfirmed) {
      await confirmEmail(transaction, user, user.id === signedInUserId);
    }
    return startSession(transaction, user.id, now);
  });
}
