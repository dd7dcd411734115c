import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {beforeEach, describe, expect, it} from 'vitest';
import {lockTable} from '../../test/databaseFaults.js';
import {createTemporaryDirectory} from '../../test/fixtures/files.js';
import {POLL_OPTIONS, setUpServerProcesses} from '../../test/serverProcess.js';
import {listStoredFiles} from '../../test/storedFiles.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestActivity, uploadEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {HOUR_MS} from '../clock.js';
import {deleteUnreferencedFiles} from '../storage/fileDeletion.js';

const context = setUpTestContext();
const {startServer} = await setUpServerProcesses(context);
let session;
let activity;
let temporaryDirectory;
let server;

beforeEach(async () => {
  session = await createTestUser(context);
  activity = await createTestActivity(session.client);
  temporaryDirectory = await createTemporaryDirectory();
  server = await startServer({TMPDIR: temporaryDirectory});
});

describe('a server that is killed between storing a file and its evidence row', () => {
  it('leaves no file after the scheduled deletion', async () => {
    const lock = await lockTable(context.pool, 'evidence');
    const upload = Promise.allSettled([uploadEvidence(server.createClient(session), activity)]);
    await lock.waitForBlockedQuery();
    await Promise.all([server.sendSignal('SIGKILL'), upload]);
    lock.release();
    const initialFiles = await listStoredFiles(context);

    context.clock.advanceTime(2 * HOUR_MS);
    await deleteUnreferencedFiles(context.dependencies);

    expect([initialFiles.length, await listStoredFiles(context)]).toEqual([1, []]);
  });
});

describe('a client that disconnects during an upload', () => {
  it('leaves no temporary file', async () => {
    const listTemporaryFiles = () => readdir(temporaryDirectory, {recursive: true});
    const headers = {Authorization: `Bearer ${session.accessToken}`, 'Content-Type': 'multipart/form-data; boundary=B'};
    const url = `${server.url}/activities/${activity.id}/evidence`;
    const outgoing = request(url, {method: 'POST', headers}).on('error', () => {});
    outgoing.write('--B\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7');
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toContainEqual(expect.stringMatching(/upload$/));

    outgoing.destroy();

    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });
});
