import {createTokenError} from './sessionService.js';
import {hashToken} from './tokens.js';

/** Returns middleware that sets the context variable `authentication` to `{user, sessionId}`, or throws a 401. */
export function createAuthentication(dependencies) {
  const {repositories, clock} = dependencies;
  return async (context, next) => {
    const accessToken = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const tokenHash = hashToken(accessToken);
    const row = await repositories.sessions.findUserByAccessToken(tokenHash, clock.now());
    if (!row) {
      throw await createTokenError(dependencies, tokenHash);
    }
    const {sessionId, ...user} = row;
    context.set('authentication', {user, sessionId});
    await next();
  };
}
