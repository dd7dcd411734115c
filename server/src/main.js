import {createApp} from './app.js';
import {loadConfig} from './config.js';
import {connectDatabase} from './database/connect.js';
import {listPendingMigrations} from './database/migrate.js';
import {createDatabaseDependencies, createServiceDependencies} from './dependencies.js';
import {startHttpServer} from './http/httpServer.js';
import {startWorker} from './jobs/worker.js';
import {createLogger} from './logger.js';
import {waitForShutdownSignal} from './shutdown.js';

// Longer than a query can wait for the row lock of a server that has vanished.
const QUERY_TIMEOUT_MS = 40_000;

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger, {queryTimeoutMs: QUERY_TIMEOUT_MS});
  const pendingMigrations = await listPendingMigrations(database);
  if (pendingMigrations.length > 0) {
    throw new Error(`The database lacks the migrations ${pendingMigrations.join(', ')}. Run \`npm run migrate\`.`);
  }

  const dependencies = {...(await createServiceDependencies(config, logger)), ...createDatabaseDependencies(database)};
  const httpServer = await startHttpServer(createApp(dependencies), config);
  const worker = startWorker(database.pool, dependencies);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({host: config.host, port: httpServer.port}, 'listening');

  logger.info({signal: await shutdownSignal}, 'shutting down');
  await Promise.all([httpServer.stop(), worker.stop()]);
  await database.close();
}

try {
  await runServer();
} catch (error) {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exit(1);
}
