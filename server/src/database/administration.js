import pg from 'pg';

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function getSiblingDatabaseUrl(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const {host} = new URL(databaseUrl);
    const remedy = 'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). ${remedy}`);
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl, templateName = 'template0') {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await queryMaintenanceDatabase(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    const options = `template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`;
    await queryMaintenanceDatabase(databaseUrl, `create database ${pg.escapeIdentifier(name)} ${options}`);
  }
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
}
