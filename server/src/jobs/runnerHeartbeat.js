import {waitUnlessAborted} from './waitUnlessAborted.js';

const HEARTBEAT_INTERVAL_MS = 5_000;
/** A runner without a heartbeat for this long counts as dead. */
export const RUNNER_TIMEOUT_MS = 30_000;

async function sendHeartbeat({repositories: {jobs}, logger}, runnerId) {
  try {
    await jobs.recordRunnerHeartbeat(runnerId);
    await jobs.unlockAbandonedJobs(RUNNER_TIMEOUT_MS);
  } catch (error) {
    logger.warn({err: error}, 'job runner heartbeat failed');
  }
}

/**
 * Until `signal` aborts, records that the runner is alive and releases the jobs of dead runners, which graphile-worker
 * alone would leave locked for four hours. Never rejects.
 */
export async function runHeartbeat(dependencies, runnerId, signal) {
  while (!signal.aborted) {
    await sendHeartbeat(dependencies, runnerId);
    await waitUnlessAborted(HEARTBEAT_INTERVAL_MS, signal);
  }
}
