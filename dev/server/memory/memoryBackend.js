import {createTaskList} from '../../../server/src/jobs/worker.js';
import {devModules} from '../modules/index.js';
import {createAccountRepositories} from './accountRepositories.js';
import {createMemoryRateLimiter} from './rateLimiter.js';
import {createStore} from './store.js';

/**
 * Adds in-memory repositories to `services`. Transactions run one at a time and do not roll back. A job runs once,
 * in this process, after the transaction that enqueued it; scheduled jobs do not run.
 */
export function createMemoryBackend(services) {
  const store = createStore();
  const runningJobs = new Set();
  let lastTransaction = Promise.resolve();

  function runJob(taskName, payload) {
    const job = lastTransaction
      .then(() => createTaskList(dependencies)[taskName](payload, {job: {attempts: 1, max_attempts: 1}}))
      .catch(error => services.logger.error({err: error}, `task ${taskName} failed`))
      .finally(() => runningJobs.delete(job));
    runningJobs.add(job);
  }

  const transactionRepositories = {
    ...createAccountRepositories(store),
    ...Object.assign({}, ...devModules.map(module => module.createMemoryRepositories?.(store))),
    health: {checkConnection() {}},
    jobs: {enqueueJob: runJob},
    runTransaction: callback => callback(transactionRepositories),
  };
  const repositories = {
    ...transactionRepositories,
    runTransaction(callback) {
      const result = lastTransaction.then(() => callback(transactionRepositories));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
  };
  const dependencies = {...services, repositories, rateLimiter: createMemoryRateLimiter()};

  return {dependencies, stop: () => Promise.all(runningJobs)};
}
