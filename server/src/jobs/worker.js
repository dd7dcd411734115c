import {parseCronItems, run} from 'graphile-worker';
import {modules} from '../modules/index.js';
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

/**
 * Runs queued and scheduled jobs until `stop`, which waits for those in progress. graphile-worker's runner ends when
 * it loses the database while it records a job's result, so a runner that ends is started again.
 */
export function startWorker(pool, dependencies) {
  const options = {
    ...createWorkerOptions(pool, dependencies),
    parsedCronItems: parseCronItems(modules.flatMap(module => module.cronItems ?? [])),
    concurrency: CONCURRENT_JOB_COUNT,
  };
  let isStopped = false;
  let runnerPromise;
  let restartTimer;

  function scheduleRestart(error) {
    if (!isStopped) {
      dependencies.logger.error({err: error}, 'job runner ended; restarting');
      runnerPromise = null;
      restartTimer = setTimeout(startRunner, RESTART_DELAY_MS);
    }
  }

  function startRunner() {
    runnerPromise = run(options);
    runnerPromise.then(runner => runner.promise).then(scheduleRestart, scheduleRestart);
  }

  startRunner();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      await runnerPromise
        ?.then(runner => runner.stop())
        .catch(error => dependencies.logger.warn({err: error}, 'job runner had ended before the shutdown'));
    },
  };
}
