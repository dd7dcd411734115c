/** Counts attempts in fixed windows, like the server's limiter on PostgreSQL. */
export function createMemoryRateLimiter() {
  const counters = new Map();
  return {
    consumePoint({keyPrefix, points, duration}, key) {
      const stored = counters.get(keyPrefix + key);
      const counter = stored?.endTime > Date.now() ? stored : {attemptCount: 0, endTime: Date.now() + duration * 1000};
      counter.attemptCount += 1;
      counters.set(keyPrefix + key, counter);
      return counter.attemptCount > points ? counter.endTime - Date.now() : 0;
    },
    resetPoints: ({keyPrefix}, key) => counters.delete(keyPrefix + key),
  };
}
