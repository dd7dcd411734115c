import {randomBytes} from 'node:crypto';
import {createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl} from '../src/database/administration.js';
import {connectDatabase} from '../src/database/connect.js';
import {migrateDatabase} from '../src/database/migrate.js';
import {createLogger} from '../src/logger.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cuspid';

/** Migrates a template for the test files to clone. The database that DATABASE_URL names is never touched. */
export default async function createTemplateDatabase(project) {
  const templateName = `cuspid_test_${randomBytes(6).toString('hex')}`;
  const templateUrl = getSiblingDatabaseUrl(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, templateName);
  await createDatabaseIfMissing(templateUrl);

  const logger = createLogger('silent');
  const database = connectDatabase(templateUrl, logger);
  await migrateDatabase(database, logger);
  await database.close();

  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
