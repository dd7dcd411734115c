import {addMilliseconds, DAY_MS} from '../clock.js';

export const CLEANUP_TASK = 'delete_expired_credentials';

/** An expired link is kept this long, so that a used one is still answered `link_used`. */
export const EXPIRED_LINK_RETENTION_MS = 7 * DAY_MS;

export async function deleteExpiredCredentials({repositories, rateLimiter, clock}) {
  await repositories.sessions.deleteExpiredTokens(clock.now());
  await repositories.emailLinks.deleteLinksExpiredBefore(addMilliseconds(clock.now(), -EXPIRED_LINK_RETENTION_MS));
  await rateLimiter.deleteExpiredPoints();
}
