import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

/** @typedef {{keyPrefix: string, points: number, duration: number}} RateLimit `duration` is in seconds. */

/** Counts in PostgreSQL, so that all server processes share each limit. */
export function createRateLimiter(pool) {
  const createLimiter = rateLimit =>
    new RateLimiterPostgres({
      ...rateLimit,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });

  return {
    /** Counts one attempt. Returns 0 when it is allowed, and otherwise the milliseconds until one is. */
    async consumePoint(rateLimit, key) {
      try {
        await createLimiter(rateLimit).consume(key);
        return 0;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          return Math.max(rejection.msBeforeNext, 1);
        }
        throw rejection;
      }
    },

    async resetPoints(rateLimit, key) {
      await createLimiter(rateLimit).delete(key);
    },

    async deleteExpiredPoints() {
      await createLimiter({points: 1, duration: 1}).clearExpired(Date.now());
    },
  };
}
