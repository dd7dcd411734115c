import {addMilliseconds, DAY_MS} from '../clock.js';

export const CLEANUP_TASK = 'deleteExpiredCredentials';

/** An expired link is kept this long, so that a used one is still answered `link_used`. */
const EXPIRED_LINK_RETENTION_MS = 7 * DAY_MS;
/** By this time, an undelivered notice has used all its attempts. */
const NOTICE_RETENTION_MS = 7 * DAY_MS;

export async function deleteExpiredCredentials({repositories, rateLimiter, clock}) {
  await repositories.sessions.deleteExpiredTokens(clock.now());
  await repositories.emailLinks.deleteLinksExpiredBefore(addMilliseconds(clock.now(), -EXPIRED_LINK_RETENTION_MS));
  await repositories.emailChangeNotices.deleteNoticesCreatedBefore(addMilliseconds(clock.now(), -NOTICE_RETENTION_MS));
  await rateLimiter.deleteExpiredPoints();
}
