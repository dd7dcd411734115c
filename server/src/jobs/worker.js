import {parseCronItems, run} from 'graphile-worker';
import {modules} from '../modules/index.js';
import {createWorkerLogger} from './workerLogger.js';

const CONCURRENT_JOB_COUNT = 4;

/** @returns {Record<string, (payload: object) => Promise<void>>} The tasks of every module, by name. */
export function createTaskList(dependencies) {
  return Object.assign({}, ...modules.map(module => module.createTasks?.(dependencies)));
}

/** Runs queued and scheduled jobs until the returned runner is stopped. */
export function startWorker(pool, dependencies) {
  return run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(modules.flatMap(module => module.cronItems ?? [])),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
  });
}
