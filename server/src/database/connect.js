import {promisify} from 'node:util';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {TimeLimitedClient} from './TimeLimitedClient.js';

const CONNECTION_TIMEOUT_MS = 20_000;
// A server whose host vanishes leaves its transactions open, and their row locks would block the other servers.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

function createTypeParsers() {
  const {DATE, INT8, NUMERIC} = pg.types.builtins;
  const types = new pg.TypeOverrides();
  // The default parser makes a local Date, which serialises as the previous day east of UTC.
  types.setTypeParser(DATE, text => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  return types;
}

/**
 * The promise form of pg's `query` assigns its callback to a property. V8 allocates such a function in the old
 * generation, where it keeps the result's rows alive until a full garbage collection. The callback form does not.
 */
function createDialectPool(pool) {
  const runQuery = promisify((client, text, values, callback) => client.query(text, values, callback));
  return {
    async connect() {
      const client = await pool.connect();
      return {query: (text, values) => runQuery(client, text, values), release: client.release};
    },
    end: () => pool.end(),
  };
}

/**
 * @param {{queryTimeoutMs?: number}} [options] Without a timeout, a query may run as long as a migration needs.
 * @returns {{db: Kysely, pool: pg.Pool, close: () => Promise<void>}}
 */
export function connectDatabase(databaseUrl, logger, {queryTimeoutMs} = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // statement_timeout makes a reachable database give up too, so that no query outlives its closed connection.
    ...(queryTimeoutMs && {Client: TimeLimitedClient, queryTimeoutMs, statement_timeout: queryTimeoutMs}),
  });
  // A dropped connection emits 'error' on its client, and also on the pool when idle. Unhandled, either ends the process.
  pool.on('connect', client => client.on('error', error => logger.warn({err: error}, 'database connection lost')));
  pool.on('error', error => logger.debug({err: error}, 'idle database connection removed from the pool'));

  const db = new Kysely({
    dialect: new PostgresDialect({pool: createDialectPool(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {db, pool, close: () => pool.end()};
}
