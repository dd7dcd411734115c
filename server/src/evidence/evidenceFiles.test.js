import {randomUUID} from 'node:crypto';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {buildJpeg} from '../../test/fixtures/files.js';
import {withStorageOutage} from '../../test/storageFaults.js';
import {listStoredFiles} from '../../test/storedFiles.js';
import {getOutcome} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestActivity, createTestEvidence, uploadEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {HOUR_MS} from '../clock.js';
import {createLogger} from '../logger.js';
import {deleteUnreferencedFiles} from '../storage/fileDeletion.js';

const SERVICE_UNAVAILABLE = {status: 503, error: 'service_unavailable'};

const context = setUpTestContext({logger: createLogger('silent')});
let client;
let activity;
let earlierFileNames;

/** Counts the stored files that the current test added. */
async function countFiles() {
  return (await listStoredFiles(context)).filter(name => !earlierFileNames.includes(name)).length;
}

/** Runs `callback` after the next file is stored, before its evidence row is inserted. */
function runAfterNextPut(callback) {
  const {putFile} = context.storage;
  vi.spyOn(context.storage, 'putFile').mockImplementationOnce(async (key, sourcePath) => {
    await putFile(key, sourcePath);
    await callback();
  });
}

function withOutage(callback) {
  return withStorageOutage(context.config.storage.directory, callback);
}

beforeEach(async () => {
  ({client} = await createTestUser(context));
  activity = await createTestActivity(client);
  earlierFileNames = await listStoredFiles(context);
});

afterEach(() => {
  vi.restoreAllMocks();
});

describe.each([
  ['the evidence', evidence => `/evidence/${evidence.id}`],
  ['the activity', evidence => `/activities/${evidence.activityId}`],
  ['the account', () => '/me'],
])('deleting %s', (_name, getPath) => {
  let evidence;

  beforeEach(async () => {
    evidence = await createTestEvidence(client, activity, {bytes: await buildJpeg()});
  });

  it('deletes the original and its preview', async () => {
    const initialFileCount = await countFiles();

    await client.delete(getPath(evidence));
    await context.runJobs();

    expect([initialFileCount, await countFiles()]).toEqual([2, 0]);
  });

  it('deletes the files once storage is available again', async () => {
    await withOutage(async () => {
      await client.delete(getPath(evidence));
      await context.runJobs();
    });
    const fileCountAfterOutage = await countFiles();

    await context.runJobs();

    expect([fileCountAfterOutage, await countFiles()]).toEqual([2, 0]);
  });
});

describe('an upload that does not commit', () => {
  it('loses its file when the activity is deleted meanwhile', async () => {
    runAfterNextPut(() => client.delete(`/activities/${activity.id}`));

    const {status} = await uploadEvidence(client, activity);
    await context.runJobs();

    expect([status, await countFiles()]).toEqual([410, 0]);
  });

  it('loses its file when a repeat of it commits first', async () => {
    const id = randomUUID();
    runAfterNextPut(() => uploadEvidence(client, activity, {id}));

    await createTestEvidence(client, activity, {id});
    await context.runJobs();

    expect([(await client.get(`/evidence/${id}`)).status, await countFiles()]).toEqual([200, 1]);
  });

  it('loses its file an hour after a failure that followed the write', async () => {
    runAfterNextPut(() => Promise.reject(new Error('storage reply was lost')));
    await uploadEvidence(client, activity);
    const initialFileCount = await countFiles();

    context.clock.advanceTime(HOUR_MS);
    await deleteUnreferencedFiles(context.dependencies);

    expect([initialFileCount, await countFiles()]).toEqual([1, 0]);
  });
});

describe('while storage is unavailable', () => {
  it('an upload gets 503', async () => {
    const response = await withOutage(() => uploadEvidence(client, activity));

    expect(getOutcome(response)).toEqual(SERVICE_UNAVAILABLE);
  });

  it('an upload is stored once by its retry', async () => {
    const id = randomUUID();
    await withOutage(() => uploadEvidence(client, activity, {id}));

    await createTestEvidence(client, activity, {id});

    expect([(await client.get(`/evidence/${id}`)).status, await countFiles()]).toEqual([200, 1]);
  });

  it('a download gets 503', async () => {
    const {id} = await createTestEvidence(client, activity);

    expect(getOutcome(await withOutage(() => client.get(`/evidence/${id}`)))).toEqual(SERVICE_UNAVAILABLE);
  });
});

describe('a download', () => {
  it('gets 404 when its evidence is deleted before the file is opened', async () => {
    const {id} = await createTestEvidence(client, activity);
    const {openFile} = context.storage;
    vi.spyOn(context.storage, 'openFile').mockImplementationOnce(async key => {
      await client.delete(`/evidence/${id}`);
      await context.runJobs();
      return openFile(key);
    });

    expect(getOutcome(await client.get(`/evidence/${id}`))).toEqual({status: 404, error: 'not_found'});
  });
});

describe('deleteUnreferencedFiles', () => {
  it('keeps the file of an upload in progress', async () => {
    runAfterNextPut(() => deleteUnreferencedFiles(context.dependencies));

    await createTestEvidence(client, activity);

    expect(await countFiles()).toBe(1);
  });

  it('keeps the files of stored evidence', async () => {
    await createTestEvidence(client, activity, {bytes: await buildJpeg()});

    context.clock.advanceTime(48 * HOUR_MS);
    await deleteUnreferencedFiles(context.dependencies);

    expect(await countFiles()).toBe(2);
  });

  it('continues past a file that cannot be deleted', async () => {
    const {fileDeletions} = context.repositories;
    const fileKeys = Array.from({length: 50}, (_, index) => `evidence/${100 + index}`);
    await fileDeletions.insertFileDeletions(fileKeys, context.clock.now());
    vi.spyOn(context.storage, 'deleteFile').mockRejectedValueOnce(new Error('access denied'));

    await expect(deleteUnreferencedFiles(context.dependencies)).rejects.toThrow('access denied');

    const remainingKeys = await fileDeletions.listDueFileKeys(context.clock.now(), {afterFileKey: '', limit: 50});
    expect(remainingKeys).toEqual([fileKeys[0]]);
  });
});
