// graphile-worker's backoff spreads these attempts over about three and a half hours.
const MAX_SEND_ATTEMPTS = 10;

export function enqueueMailJob({repositories}, taskName, payload) {
  return repositories.jobs.enqueueJob(taskName, payload, {maxAttempts: MAX_SEND_ATTEMPTS});
}
