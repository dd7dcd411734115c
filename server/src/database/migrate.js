import fs from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {FileMigrationProvider, Migrator} from 'kysely';
import {createWorkerLogger} from '../jobs/workerLogger.js';

const migrationFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createMigrator(db) {
  return new Migrator({db: db.withoutPlugins(), provider: new FileMigrationProvider({fs, path, migrationFolder})});
}

/** Migrates the job queue's schema and Cuspid's tables. Returns the names of the migrations that it applied. */
export async function migrateDatabase({db, pool}, logger) {
  await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
  const {error, results} = await createMigrator(db).migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}

export async function listPendingMigrations({db}) {
  const migrations = await createMigrator(db).getMigrations();
  return migrations.filter(migration => !migration.executedAt).map(migration => migration.name);
}
