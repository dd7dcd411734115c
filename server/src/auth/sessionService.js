import {addMilliseconds, DAY_MS, MINUTE_MS} from '../clock.js';
import {runTransaction} from '../database/runTransaction.js';
import {ApiError} from '../http/ApiError.js';
import {generateToken, hashToken} from './tokens.js';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
// Some dentists open the logbook only at the yearly renewal.
export const REFRESH_TOKEN_LIFETIME_MS = 400 * DAY_MS;

export function createUnauthorizedError(code) {
  return new ApiError(401, code, {headers: {'WWW-Authenticate': 'Bearer'}});
}

/** Returns the 401 for a token that matched no session. */
export async function createTokenError({repositories, clock}, tokenHash) {
  const isDeleted = await repositories.sessions.isDeletedAccountToken(tokenHash, clock.now());
  return createUnauthorizedError(isDeleted ? 'account_deleted' : 'invalid_token');
}

async function issueTokens({repositories, clock}, sessionId, parentId) {
  const tokens = {accessToken: generateToken(), refreshToken: generateToken()};
  await repositories.sessions.insertTokenPair({
    sessionId,
    parentId,
    accessTokenHash: hashToken(tokens.accessToken),
    accessExpiresAt: addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: addMilliseconds(clock.now(), REFRESH_TOKEN_LIFETIME_MS),
  });
  return tokens;
}

/** Call it in a transaction. Returns the new session's first tokens. */
export async function startSession(dependencies, userId, linkVerifiedAt = null) {
  const session = await dependencies.repositories.sessions.insertSession({userId, linkVerifiedAt});
  return issueTokens(dependencies, session.id, null);
}

async function rotateTokenPair(dependencies, tokenPair) {
  const {sessions, users} = dependencies.repositories;
  await users.lockUser(tokenPair.userId);
  const session = await sessions.findSession(tokenPair.sessionId);
  if (!session) {
    return null;
  }
  const isRetryOrSuccessor = [tokenPair.id, tokenPair.parentId].includes(session.lastUsedTokenPairId);
  if (!isRetryOrSuccessor) {
    await sessions.deleteSession(session.id);
    return null;
  }
  await sessions.updateSession(session.id, {lastUsedTokenPairId: tokenPair.id});
  return issueTokens(dependencies, session.id, tokenPair.id);
}

/**
 * Exchanges `refreshToken` for new tokens. It can be exchanged again until one of its successors is, so a lost
 * response signs nobody out. Presenting it after that means that it was copied, and revokes the session.
 */
export async function rotateRefreshToken(dependencies, refreshToken) {
  const tokenHash = hashToken(refreshToken);
  const tokenPair = await dependencies.repositories.sessions.findTokenPair(tokenHash, dependencies.clock.now());
  const tokens =
    tokenPair && (await runTransaction(dependencies, transaction => rotateTokenPair(transaction, tokenPair)));
  if (!tokens) {
    throw await createTokenError(dependencies, tokenHash);
  }
  return tokens;
}

export async function revokeSession(dependencies, refreshToken) {
  const tokenPair = await dependencies.repositories.sessions.findTokenPair(
    hashToken(refreshToken),
    dependencies.clock.now(),
  );
  if (tokenPair) {
    await runTransaction(dependencies, async ({repositories: {users, sessions}}) => {
      await users.lockUser(tokenPair.userId);
      await sessions.deleteSession(tokenPair.sessionId);
    });
  }
}
