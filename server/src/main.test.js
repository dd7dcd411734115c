import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {buildEnvironment, spawnServer, startServerProcess} from '../test/serverProcess.js';
import {startSmtpServer} from '../test/smtpServer.js';
import {TEST_PASSWORD} from '../test/testAccount.js';
import {setUpTestContext} from '../test/testContext.js';
import {generateEmail} from '../test/testUser.js';
import {createDatabaseIfMissing, dropDatabase} from './database/administration.js';

const POLL_OPTIONS = {timeout: 25_000};
const smtpServer = await startSmtpServer();
const context = setUpTestContext();

afterAll(() => smtpServer.stop());

async function startServer() {
  const server = await startServerProcess(buildEnvironment(context, smtpServer.url));
  onTestFinished(() => {
    server.sendSignal('SIGKILL');
    return server.exit;
  });
  return server;
}

function signUp(server, email) {
  return fetch(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password: TEST_PASSWORD}),
  });
}

/** Starts a sign-up that waits inside its transaction, on a table lock, until `releaseLock` is called. */
async function startBlockedSignUp(server, email) {
  const connection = await context.pool.connect();
  await connection.query('begin; lock table sessions in exclusive mode');
  const response = signUp(server, email);
  const countBlockedQueries = async () =>
    (
      await context.pool.query(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'",
      )
    ).rowCount;
  await expect.poll(countBlockedQueries, POLL_OPTIONS).toBeGreaterThan(0);
  return {response, connection, releaseLock: () => connection.release(true)};
}

function dropOtherConnections(connection) {
  return connection.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
}

const listRecipients = () => smtpServer.messages.map(message => message.to.text);

describe('the production server', () => {
  it('exits with a message that names a missing variable', async () => {
    const {exit} = spawnServer({...buildEnvironment(context, smtpServer.url), QR_SIGNING_SECRET: ''});

    expect(await exit).toEqual({exitCode: 1, errorOutput: 'Invalid configuration: QR_SIGNING_SECRET is required\n'});
  });

  it('refuses to start on a database that is not migrated', async () => {
    const databaseUrl = `${context.config.databaseUrl}_empty`;
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const {exit} = spawnServer({...buildEnvironment(context, smtpServer.url), DATABASE_URL: databaseUrl});

    expect(await exit).toEqual({exitCode: 1, errorOutput: expect.stringContaining('npm run migrate')});
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await startServer();
    const {response, releaseLock} = await startBlockedSignUp(server, generateEmail());

    server.sendSignal('SIGTERM');
    await server.waitForLogEntry('shutting down');
    releaseLock();

    expect([(await response).status, (await server.exit).exitCode]).toEqual([201, 0]);
  });

  it('answers 503 and saves nothing when a transaction loses its connection', async () => {
    const email = generateEmail();
    const {response, connection, releaseLock} = await startBlockedSignUp(await startServer(), email);

    await dropOtherConnections(connection);
    releaseLock();

    expect([(await response).status, await context.repositories.users.findUserByEmail(email)]).toEqual([
      503,
      undefined,
    ]);
  });

  it('serves requests and runs jobs again after all its connections were dropped', async () => {
    const server = await startServer();
    const [firstEmail, secondEmail] = [generateEmail(), generateEmail()];
    await signUp(server, firstEmail);
    await expect.poll(listRecipients, POLL_OPTIONS).toContain(firstEmail);

    await dropOtherConnections(context.pool);
    await signUp(server, secondEmail);

    await expect.poll(listRecipients, POLL_OPTIONS).toContain(secondEmail);
  });

  it('runs jobs again after losing its connection while it recorded a job’s result', async () => {
    await context.pool.query(`
      create sequence completion_count;
      create function drop_first_completion() returns trigger language plpgsql as $$
      begin
        perform pg_terminate_backend(pg_backend_pid()) where nextval('completion_count') = 1;
        return old;
      end $$;
      create trigger drop_first_completion before delete on graphile_worker._private_jobs
        for each row execute function drop_first_completion()`);
    const server = await startServer();
    const email = generateEmail();
    await Promise.all([server.waitForLogEntry('job runner ended; restarting'), signUp(server, generateEmail())]);

    await signUp(server, email);

    await expect.poll(listRecipients, POLL_OPTIONS).toContain(email);
  });
});
