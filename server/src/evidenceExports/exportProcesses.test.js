import {expect, it} from 'vitest';
import {createTemporaryDirectory} from '../../test/fixtures/files.js';
import {readPdfPages} from '../../test/readPdf.js';
import {POLL_OPTIONS, setUpServerProcesses} from '../../test/serverProcess.js';
import {setUpTestContext} from '../../test/testContext.js';
import {startTestExport} from '../../test/testExport.js';
import {createTestActivity, createTestEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const TEST_TIMEOUT_MS = 90_000;

const context = setUpTestContext();
const {startServer} = await setUpServerProcesses(context);

it(
  'finishes on another server the export of a server that was killed',
  async () => {
    const {client, accessToken} = await createTestUser(context);
    const activity = await createTestActivity(client);
    const activities = [{...activity, evidence: [await createTestEvidence(client, activity)]}];
    const firstServer = await startServer({TMPDIR: await createTemporaryDirectory()});
    // The lock holds the assembly at its first evidence file.
    const connection = await context.pool.connect();
    await connection.query('begin; lock table evidence');
    const {body} = await startTestExport(firstServer.createClient({accessToken}), activities);
    const path = `/evidence-exports/${body.id}`;
    const getStatus = async statusClient => (await statusClient.get(path)).body.status;
    await expect.poll(() => getStatus(client), POLL_OPTIONS).toBe('running');

    await firstServer.sendSignal('SIGKILL');
    connection.release(true);
    const secondClient = (await startServer()).createClient({accessToken});
    await context.db.updateTable('evidenceExports').set({leaseExpiresAt: new Date()}).execute();

    await expect.poll(() => getStatus(secondClient), POLL_OPTIONS).toBe('ready');
    expect(await readPdfPages((await secondClient.get(`${path}/parts/1`)).body)).toHaveLength(3);
  },
  TEST_TIMEOUT_MS,
);
