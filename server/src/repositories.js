import {createHealthRepository} from './health/healthRepository.js';
import {createJobRepository} from './jobs/jobRepository.js';
import {modules} from './modules/index.js';

/** Creates every repository on `db`, which is a Kysely instance or a transaction. */
export function createRepositories(db) {
  const repositories = {
    ...Object.assign({}, ...modules.map(module => module.createRepositories?.(db))),
    health: createHealthRepository(db),
    jobs: createJobRepository(db),

    /** Calls `callback` with repositories that share one transaction. A nested call joins the outer transaction. */
    runTransaction(callback) {
      return db.isTransaction
        ? callback(repositories)
        : db.transaction().execute(transaction => callback(createRepositories(transaction)));
    },
  };
  return repositories;
}
