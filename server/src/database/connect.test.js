import {sql} from 'kysely';
import {afterEach, beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {startDatabaseProxy} from '../../test/databaseProxy.js';
import {setUpTestContext} from '../../test/testContext.js';
import {isTransientError} from '../http/isTransientError.js';
import {createLogger} from '../logger.js';
import {connectDatabase} from './connect.js';

const QUERY_TIMEOUT_MS = 40_000;

const context = setUpTestContext();
let proxy;
let db;

beforeEach(async () => {
  proxy = await startDatabaseProxy(context.config.databaseUrl);
  const database = connectDatabase(proxy.databaseUrl, createLogger('silent'), {queryTimeoutMs: QUERY_TIMEOUT_MS});
  onTestFinished(() => database.close());
  ({db} = database);
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
});

afterEach(() => {
  vi.useRealTimers();
});

async function selectOne(executor) {
  return (await sql`select 1 as one`.execute(executor)).rows[0].one;
}

function runSilencedTransaction() {
  return db.transaction().execute(transaction => {
    proxy.silenceConnections();
    return Promise.all([selectOne(transaction), vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS)]);
  });
}

describe('a connection that goes silent', () => {
  it('fails its transaction with a transient error after the query timeout', async () => {
    await expect(runSilencedTransaction()).rejects.toSatisfy(isTransientError);
  });

  it('is replaced for the next query', async () => {
    await Promise.allSettled([runSilencedTransaction()]);

    expect(await selectOne(db)).toBe(1);
  });
});

describe('a connection that has answered its queries', () => {
  it('stays open past the query timeout', async () => {
    const result = db.connection().execute(async connection => {
      await selectOne(connection);
      await vi.advanceTimersByTimeAsync(2 * QUERY_TIMEOUT_MS);
      return selectOne(connection);
    });

    await expect(result).resolves.toBe(1);
  });

  it('is ended by the database after 30 seconds in an open transaction', async () => {
    const {rows} = await sql`select current_setting('idle_in_transaction_session_timeout') as timeout`.execute(db);

    expect(rows).toEqual([{timeout: '30s'}]);
  });
});
