import {randomUUID} from 'node:crypto';
import {PassThrough} from 'node:stream';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {listStoredExportFiles, runTestExport, startTestExport} from '../../test/testExport.js';
import {createTestActivity, createTestEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {DAY_MS} from '../clock.js';
import {createTaskList} from '../jobs/worker.js';
import {createLogger} from '../logger.js';
import {deleteUnreferencedFiles} from '../storage/fileDeletion.js';
import {StorageUnavailableError} from '../storage/StorageUnavailableError.js';
import {createAssemblyTask, getLeaseExpiry, LEASE_DURATION_MS, MAX_ATTEMPT_COUNT} from './exportJob.js';

const context = setUpTestContext({logger: createLogger('silent')});
let client;
let activities;

beforeEach(async () => {
  ({client} = await createTestUser(context));
  const activity = await createTestActivity(client);
  activities = [{...activity, evidence: [await createTestEvidence(client, activity)]}];
});

afterEach(async () => {
  vi.restoreAllMocks();
  await context.db.deleteFrom('evidenceExports').execute();
  await deleteUnreferencedFiles({...context.dependencies, clock: {now: () => new Date('2100-01-01')}});
});

async function queueExport() {
  return `/evidence-exports/${(await startTestExport(client, activities)).body.id}`;
}

async function getStatus(path) {
  return (await client.get(path)).body.status;
}

/** Replaces the storage's answer for evidence files, and leaves the summary readable. */
function mockEvidenceStorage(openEvidence) {
  const {openFile} = context.storage;
  vi.spyOn(context.storage, 'openFile').mockImplementation(key =>
    key.startsWith('evidence/') ? openEvidence() : openFile(key),
  );
}

/** Starts a process's assembly task, and resolves once it is stalled on the download of an evidence file. */
async function startStalledAssembly(helpers = {}) {
  const stream = new PassThrough();
  const task = createAssemblyTask(context.dependencies);
  let completion;
  await new Promise(resolve => {
    mockEvidenceStorage(() => {
      resolve();
      return {stream};
    });
    completion = task({}, helpers);
  });
  vi.restoreAllMocks();
  return {stream, task, completion};
}

/** Leaves the export as a process does that dies after claiming it: leased, with no job to run. */
async function abandonExport() {
  const lease = {leaseId: randomUUID(), leaseExpiresAt: getLeaseExpiry(context)};
  await context.repositories.evidenceExports.claimExport(context.clock.now(), lease);
  await context.runJobs();
  context.clock.advanceTime(LEASE_DURATION_MS);
}

describe('the files of an export', () => {
  it('are deleted with the export', async () => {
    await client.delete((await runTestExport(context, client, activities)).path);
    await context.runJobs();

    expect(await listStoredExportFiles(context)).toEqual([]);
  });

  it('are deleted with the account', async () => {
    await runTestExport(context, client, activities);
    await client.delete('/me');
    await context.runJobs();

    expect(await listStoredExportFiles(context)).toEqual([]);
  });

  it('are deleted with its row within a day', async () => {
    await runTestExport(context, client, activities);
    context.clock.advanceTime(DAY_MS / 2);
    const tasks = createTaskList(context.dependencies);
    await Promise.all([tasks.deleteUnreferencedFiles(), tasks.deleteExpiredExports()]);

    expect(await listStoredExportFiles(context)).toEqual([]);
    expect(await context.db.selectFrom('evidenceExports').select('id').execute()).toEqual([]);
  });

  it('are replaced by those of the user’s next export', async () => {
    await runTestExport(context, client, activities);
    await runTestExport(context, client, activities);

    expect(await listStoredExportFiles(context)).toHaveLength(2);
  });
});

describe('cancelling an export', () => {
  it('stops its assembly', async () => {
    const path = await queueExport();
    const {stream, completion} = await startStalledAssembly();

    await client.delete(path);
    await completion;

    expect(stream.destroyed).toBe(true);
  });

  it('deletes a part that was being stored', async () => {
    const path = await queueExport();
    const {putFile} = context.storage;
    vi.spyOn(context.storage, 'putFile').mockImplementation(async (...file) => {
      await client.delete(path);
      await deleteUnreferencedFiles(context.dependencies);
      await putFile(...file);
    });

    await context.runJobs();

    expect(await listStoredExportFiles(context)).toEqual([]);
  });
});

describe('a fault', () => {
  it('of the storage leads to a new attempt, and omits no file', async () => {
    mockEvidenceStorage(() => Promise.reject(new StorageUnavailableError(new Error('connection refused'))));
    const {path} = await runTestExport(context, client, activities);
    vi.restoreAllMocks();
    context.clock.advanceTime(LEASE_DURATION_MS);
    await getStatus(path);

    await context.runJobs();

    expect((await client.get(path)).body).toMatchObject({status: 'ready', omittedFiles: []});
  });

  it('of the process leads to a new attempt once the lease has expired', async () => {
    const path = await queueExport();
    await abandonExport();
    const statusAfterFault = await getStatus(path);

    await context.runJobs();

    expect([statusAfterFault, await getStatus(path)]).toEqual(['running', 'ready']);
  });

  it('of the process in every attempt fails the export', async () => {
    const path = await queueExport();
    for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
      await abandonExport();
    }
    await getStatus(path);

    await context.runJobs();

    expect(await getStatus(path)).toBe('failed');
  });
});

describe('a server process', () => {
  it('leaves its export to another process when it shuts down', async () => {
    const path = await queueExport();
    const shutdown = new AbortController();
    const {completion} = await startStalledAssembly({abortSignal: shutdown.signal});

    shutdown.abort();
    await completion;
    context.clock.advanceTime(LEASE_DURATION_MS);
    await context.runJobs();

    expect(await getStatus(path)).toBe('ready');
  });

  it('holds at most two job workers for exports', async () => {
    const path = await queueExport();
    const {task, completion} = await startStalledAssembly();
    const waitingJob = task({}, {});

    await expect(task({}, {})).resolves.toBeUndefined();

    await Promise.all([client.delete(path), completion, waitingJob]);
  });
});
