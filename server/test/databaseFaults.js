import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const OTHER_CONNECTIONS = 'pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';

/** Ends every other connection to the database of `connection`, and no connection to another database. */
export async function dropOtherConnections(connection) {
  await connection.query(`select pg_terminate_backend(pid, 5000) from ${OTHER_CONNECTIONS}`);
}

/**
 * Locks a table, which holds a server at a known point of a request while a test injects a fault. The mode `exclusive`
 * blocks writes, and `access exclusive` also blocks reads.
 */
export async function lockTable(pool, tableName, mode = 'exclusive') {
  const connection = await pool.connect();
  await connection.query(`begin; lock table ${tableName} in ${mode} mode`);
  const blockedQueries = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    connection,
    async waitForBlockedQuery() {
      while ((await connection.query(blockedQueries)).rowCount === 0) {
        await delay(POLL_INTERVAL_MS);
      }
    },
    release: () => connection.release(true),
  };
}
