import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import path from 'node:path';
import {LIMITS} from 'cpd-rules';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {createTemporaryDirectory} from '../../test/fixtures/files.js';
import {buildEnvironment, startServerProcess} from '../../test/serverProcess.js';
import {setUpTestContext} from '../../test/testContext.js';
import {buildUploadForm, createTestActivity} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {HOUR_MS} from '../clock.js';
import {deleteUnreferencedFiles} from '../storage/fileDeletion.js';

const POLL_OPTIONS = {timeout: 25_000};
// These tests send no mail, so the server never connects to it.
const UNUSED_SMTP_URL = 'smtp://127.0.0.1';

const context = setUpTestContext();
let accessToken;
let client;
let activity;

beforeEach(async () => {
  // A server process checks the token against the system clock.
  context.clock.setTime(new Date());
  ({accessToken, client} = await createTestUser(context));
  activity = await createTestActivity(client);
});

async function startServer() {
  const temporaryDirectory = await createTemporaryDirectory();
  const server = await startServerProcess({...buildEnvironment(context, UNUSED_SMTP_URL), TMPDIR: temporaryDirectory});
  onTestFinished(() => {
    server.sendSignal('SIGKILL');
    return server.exit;
  });
  return {...server, temporaryDirectory, uploadUrl: `${server.url}/activities/${activity.id}/evidence`};
}

async function upload(server, id) {
  const headers = {Authorization: `Bearer ${accessToken}`};
  return fetch(server.uploadUrl, {method: 'POST', headers, body: await buildUploadForm({id})});
}

async function listEvidenceIds() {
  return (await client.get(`/activities/${activity.id}`)).body.evidence.map(evidence => evidence.id);
}

async function countUnreferencedFiles() {
  const fileNames = await readdir(path.join(context.config.storage.directory, 'evidence')).catch(() => []);
  const rows = await context.db.selectFrom('evidence').select('fileKey').execute();
  return fileNames.filter(name => !rows.some(row => row.fileKey === `evidence/${name}`)).length;
}

/** Kills a server after it has stored the file, while a table lock holds back the evidence row. */
async function killServerDuringUpload(id) {
  const server = await startServer();
  const connection = await context.pool.connect();
  await connection.query('begin; lock table evidence in exclusive mode');
  const initialCount = await countUnreferencedFiles();
  const result = Promise.allSettled([upload(server, id)]);
  await expect.poll(countUnreferencedFiles, POLL_OPTIONS).toBeGreaterThan(initialCount);
  server.sendSignal('SIGKILL');
  await result;
  connection.release(true);
}

describe('a server that is killed during an upload', () => {
  it('stores the evidence once when the upload is retried', async () => {
    const id = randomUUID();
    await killServerDuringUpload(id);

    await upload(await startServer(), id);

    expect(await listEvidenceIds()).toEqual([id]);
  });

  it('leaves no unreferenced file after the scheduled deletion', async () => {
    await killServerDuringUpload(randomUUID());

    context.clock.advanceTime(2 * HOUR_MS);
    await deleteUnreferencedFiles(context.dependencies);

    expect(await countUnreferencedFiles()).toBe(0);
  });
});

describe('a client that disconnects during an upload', () => {
  it('leaves no temporary file', async () => {
    const server = await startServer();
    const listTemporaryFiles = () => readdir(server.temporaryDirectory, {recursive: true});
    const headers = {Authorization: `Bearer ${accessToken}`, 'Content-Type': 'multipart/form-data; boundary=B'};
    const outgoing = request(server.uploadUrl, {method: 'POST', headers}).on('error', () => {});
    outgoing.write('--B\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7');
    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toContainEqual(expect.stringMatching(/upload$/));

    outgoing.destroy();

    await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
  });
});

describe('two servers on one database', () => {
  it('share the limit of files per activity', async () => {
    const servers = await Promise.all([startServer(), startServer()]);

    await Promise.all(Array.from({length: 14}, (_, index) => upload(servers[index % 2])));

    expect(await listEvidenceIds()).toHaveLength(LIMITS.evidenceFilesPerActivity);
  });
});
