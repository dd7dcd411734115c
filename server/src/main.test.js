import {describe, expect, it, onTestFinished} from 'vitest';
import {dropOtherConnections, lockTable} from '../test/databaseFaults.js';
import {POLL_OPTIONS, setUpServerProcesses} from '../test/serverProcess.js';
import {TEST_PASSWORD} from '../test/testAccount.js';
import {setUpTestContext} from '../test/testContext.js';
import {generateEmail} from '../test/testUser.js';
import {createDatabaseIfMissing, dropDatabase} from './database/administration.js';

const context = setUpTestContext();
const {smtpServer, spawnServer, startServer} = await setUpServerProcesses(context);

function signUp(server, email) {
  return server.createClient().post('/auth/signup', {email, password: TEST_PASSWORD});
}

/** Starts a sign-up that waits inside its transaction until `lock` is released. */
async function startBlockedSignUp(server, email) {
  const lock = await lockTable(context.pool, 'sessions');
  const response = signUp(server, email);
  await lock.waitForBlockedQuery();
  return {response, lock};
}

describe('the production server', () => {
  it('exits with a message that names a missing variable', async () => {
    const {exit} = spawnServer({QR_SIGNING_SECRET: ''});

    expect(await exit).toEqual({exitCode: 1, errorOutput: 'Invalid configuration: QR_SIGNING_SECRET is required\n'});
  });

  it('refuses to start on a database that is not migrated', async () => {
    const databaseUrl = `${context.config.databaseUrl}_empty`;
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const {exit} = spawnServer({DATABASE_URL: databaseUrl});

    expect(await exit).toEqual({exitCode: 1, errorOutput: expect.stringContaining('npm run migrate')});
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await startServer();
    const {response, lock} = await startBlockedSignUp(server, generateEmail());

    const exit = server.sendSignal('SIGTERM');
    await server.waitForLogEntry('shutting down');
    lock.release();

    expect([(await response).status, (await exit).exitCode]).toEqual([201, 0]);
  });

  it('answers 503 and saves nothing when a transaction loses its connection', async () => {
    const email = generateEmail();
    const {response, lock} = await startBlockedSignUp(await startServer(), email);

    await dropOtherConnections(lock.connection);
    lock.release();

    const {status} = await response;
    expect([status, await context.repositories.users.findUserByEmail(email)]).toEqual([503, undefined]);
  });

  it('serves requests and runs jobs again after all its connections were dropped', async () => {
    const server = await startServer();
    const [firstEmail, secondEmail] = [generateEmail(), generateEmail()];
    await signUp(server, firstEmail);
    await expect.poll(smtpServer.listRecipients, POLL_OPTIONS).toContain(firstEmail);

    await dropOtherConnections(context.pool);
    await signUp(server, secondEmail);

    await expect.poll(smtpServer.listRecipients, POLL_OPTIONS).toContain(secondEmail);
  });
});
