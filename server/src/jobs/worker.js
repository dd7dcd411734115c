import {EventEmitter, once} from 'node:events';
import {parseCronItems, run} from 'graphile-worker';
import {modules} from '../modules/index.js';
import {runHeartbeat} from './runnerHeartbeat.js';
import {waitUnlessAborted} from './waitUnlessAborted.js';
import {createWorkerLogger} from './workerLogger.js';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 2000;

/** @returns {Record<string, (payload: object) => Promise<void>>} The tasks of every module, by name. */
export function createTaskList(dependencies) {
  return Object.assign({}, ...modules.map(module => module.createTasks?.(dependencies)));
}

export function createWorkerOptions(pool, dependencies) {
  return {
    pgPool: pool,
    taskList: createTaskList(dependencies),
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    // Without batching, the query that records a job's result is not awaited, and its failure ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}

/** Runs one graphile-worker runner, with its heartbeat, until it fails or `stopRequest` resolves. */
async function runRunner(pool, dependencies, stopRequest) {
  const events = new EventEmitter();
  const heartbeatController = new AbortController();
  let heartbeat;
  events.once('pool:create', ({workerPool}) => {
    heartbeat = runHeartbeat(dependencies, workerPool.id, heartbeatController.signal);
  });
  try {
    const runner = await run({
      ...createWorkerOptions(pool, dependencies),
      parsedCronItems: parseCronItems(modules.flatMap(module => module.cronItems ?? [])),
      concurrency: CONCURRENT_JOB_COUNT,
      events,
    });
    const isStopRequested = await Promise.race([stopRequest.then(() => true), runner.promise.then(() => false)]);
    if (isStopRequested) {
      await runner.stop();
    }
  } finally {
    heartbeatController.abort();
    await heartbeat;
  }
}

/**
 * Runs queued and scheduled jobs until `stop`, which waits for those in progress. graphile-worker's runner ends when
 * it loses the database while it records a job's result, so a runner that ends is started again.
 */
export function startWorker(pool, dependencies) {
  const stopController = new AbortController();
  const {signal} = stopController;
  const stopRequest = once(signal, 'abort');

  async function runUntilStopped() {
    while (!signal.aborted) {
      const [{reason}] = await Promise.allSettled([runRunner(pool, dependencies, stopRequest)]);
      if (!signal.aborted) {
        dependencies.logger.error({err: reason}, 'job runner ended; restarting');
        await waitUnlessAborted(RESTART_DELAY_MS, signal);
      }
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
