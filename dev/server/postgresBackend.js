import {createDatabaseIfMissing} from '../../server/src/database/administration.js';
import {connectDatabase} from '../../server/src/database/connect.js';
import {migrateDatabase} from '../../server/src/database/migrate.js';
import {createDatabaseDependencies} from '../../server/src/dependencies.js';
import {startWorker} from '../../server/src/jobs/worker.js';

/** Creates and migrates the database, adds the real repositories to `services`, and starts the job worker. */
export async function createPostgresBackend(services) {
  const {config, logger} = services;
  await createDatabaseIfMissing(config.databaseUrl);
  const database = connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database, logger);

  const dependencies = {...services, ...createDatabaseDependencies(database)};
  const worker = startWorker(database.pool, dependencies);
  return {
    dependencies,
    async stop() {
      await worker.stop();
      await database.close();
    },
  };
}
