import {randomUUID} from 'node:crypto';
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {afterAll, beforeAll, describe, expect, inject, it} from 'vitest';
import {createLogger} from '../logger.js';
import {createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl} from './administration.js';
import {connectDatabase} from './connect.js';
import {createMigrator, migrateDatabase} from './migrate.js';

const userId = randomUUID();
const RELEASED_ROWS = {
  users: {id: userId, email: 'mia@example.com', fullName: 'Dr Mia Nguyễn', firstRegistrationDate: '2026-06-01'},
  cvProfiles: {userId, summary: 'Endodontist', qualifications: ['BDSc'], includedActivityIds: [], syncVersion: 1},
  reminderSettings: {userId, settings: DEFAULT_REMINDER_SETTINGS, sentKeys: ['cycle_end:2025-11-30'], syncVersion: 2},
};

describe('a database from before edit_times', () => {
  const logger = createLogger('silent');
  const databaseUrl = getSiblingDatabaseUrl(inject('templateDatabaseUrl'), `cuspid_migration_${userId.slice(0, 8)}`);
  let database;

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    database = connectDatabase(databaseUrl, logger);
    await createMigrator(database.db).migrateTo('0004_evidence_exports');
    for (const [tableName, row] of Object.entries(RELEASED_ROWS)) {
      await database.db.insertInto(tableName).values(row).execute();
    }
    await migrateDatabase(database, logger);
  });

  afterAll(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });

  it.each(Object.entries(RELEASED_ROWS))('keeps its row of %s', async (tableName, row) => {
    expect(await database.db.selectFrom(tableName).selectAll().execute()).toMatchObject([{...row, editTimes: {}}]);
  });
});
