import {randomBytes} from 'node:crypto';
import {inject} from 'vitest';
import {createDatabaseIfMissing, getDatabaseName, getSiblingDatabaseUrl} from '../src/database/administration.js';

/** Clones the migrated template and returns the clone's URL. */
export async function createTestDatabase() {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = getSiblingDatabaseUrl(templateUrl, `${templateName}_${randomBytes(4).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}
