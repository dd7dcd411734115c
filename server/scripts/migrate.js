import {connectDatabase} from '../src/database/connect.js';
import {migrateDatabase} from '../src/database/migrate.js';
import {createLogger} from '../src/logger.js';

if (!process.env.DATABASE_URL) {
  console.error('DATABASE_URL is required');
  process.exit(1);
}

const logger = createLogger('warn');
const database = connectDatabase(process.env.DATABASE_URL, logger);
try {
  const migrationNames = await migrateDatabase(database, logger);
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date');
} finally {
  await database.close();
}
