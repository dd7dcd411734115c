import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runOnce} from 'graphile-worker';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {createApp} from '../src/app.js';
import {addMilliseconds} from '../src/clock.js';
import {dropDatabase} from '../src/database/administration.js';
import {connectDatabase} from '../src/database/connect.js';
import {createDatabaseDependencies} from '../src/dependencies.js';
import {createWorkerOptions} from '../src/jobs/worker.js';
import {createLogger} from '../src/logger.js';
import {createStorage} from '../src/storage/createStorage.js';
import {createTestClient} from './testClient.js';
import {createTestDatabase} from './testDatabase.js';

export const TEST_START_TIME = '2027-01-11T01:00:00.000Z';

function createTestClock() {
  let currentTime = new Date(TEST_START_TIME);
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceTime(milliseconds) {
      currentTime = addMilliseconds(currentTime, milliseconds);
    },
  };
}

/** Creates the app on a database and a storage directory of its own. `overrides` replaces dependencies. */
export async function createTestContext({config: configOverrides, ...overrides} = {}) {
  const databaseUrl = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'cuspid-storage-'));
  const logger = overrides.logger ?? createLogger('error');
  const database = connectDatabase(databaseUrl, logger);
  const config = {
    databaseUrl,
    publicUrl: 'https://cuspid.example',
    qrSigningSecret: 'qr-signing-secret-of-the-test-suite',
    storage: {directory: storageDirectory},
    trustedProxyCount: 0,
    ...configOverrides,
  };
  const sentMail = [];
  const dependencies = {
    ...createDatabaseDependencies(database),
    mailer: {sendMail: async message => void sentMail.push(message)},
    storage: await createStorage(config.storage),
    config,
    clock: createTestClock(),
    logger,
    ...overrides,
  };
  const app = createApp(dependencies);

  return {
    ...dependencies,
    dependencies,
    app,
    db: database.db,
    pool: database.pool,
    sentMail,
    /** A client without a token. */
    client: createTestClient(app),

    /** Attempts every queued job once, including those that are waiting for a retry. */
    async runJobs() {
      await database.pool.query(
        'select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      await runOnce(createWorkerOptions(database.pool, dependencies));
    },

    async close() {
      await database.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, {recursive: true, force: true});
    },
  };
}

/** Returns a context that the tests of one file share. Each test starts at TEST_START_TIME, with no mail sent. */
export function setUpTestContext(overrides) {
  const context = {};
  beforeAll(async () => {
    Object.assign(context, await createTestContext(overrides));
  });
  beforeEach(() => {
    context.clock.setTime(TEST_START_TIME);
    context.sentMail.length = 0;
  });
  afterAll(() => context.close());
  return context;
}
