import {connectDatabase} from '../../server/src/database/connect';
import {createLogger} from '../../server/src/logger';
import {dropOtherConnections, lockTable} from '../../server/test/databaseFaults';
import {withStorageOutage} from '../../server/test/storageFaults';
import {buildActivityFields} from '../builders';
import {setUpApiServer} from './apiServer';
import {buildPdfFile, listServerActivities, startUserPhones} from './connectedPhone';

const server = setUpApiServer();
const database = connectDatabase(server.databaseUrl, createLogger('silent'));
let phone;
let otherPhone;

beforeEach(async () => {
  [phone, otherPhone] = (await startUserPhones(server.url, 2)).phones;
  await Promise.all([phone.actions.sync(), otherPhone.actions.sync()]);
});

afterAll(() => database.close());

/** Resolves when `isComplete()` is true. It only observes the phone, so any recovery is the sync engine's own. */
function waitUntil(targetPhone, isComplete) {
  return new Promise(resolve => {
    const resolveIfComplete = () => isComplete() && resolve();
    targetPhone.getState().logbook.view.subscribe(resolveIfComplete);
    resolveIfComplete();
  });
}

function waitUntilSent(targetPhone) {
  return waitUntil(targetPhone, () => {
    const {pendingChangeCount, pendingFileCount, isSyncing} = targetPhone.read('syncStatus');
    return pendingChangeCount + pendingFileCount === 0 && !isSyncing;
  });
}

function saveEntry(title) {
  return phone.actions.saveActivity(buildActivityFields({title}));
}

async function createSyncedEntry(title) {
  const activity = await saveEntry(title);
  await waitUntilSent(phone);
  return activity;
}

async function attachFile(activity, file) {
  await phone.actions.attachEvidence(activity.id, await phone.pickFiles([file]));
}

/** Downloads every file of the user's only activity, through the other phone. */
async function downloadFiles() {
  await otherPhone.actions.sync();
  const [{evidence}] = otherPhone.read('activities');
  const paths = await Promise.all(evidence.map(({id}) => otherPhone.actions.getEvidencePath(id)));
  return paths.map(path => otherPhone.services.files.readBytes(path));
}

const listTitles = activities => activities.map(({title}) => title).sort();

async function killAndRestartServer(lock) {
  await server.kill();
  lock.release();
  await server.start();
}

async function dropConnections(lock) {
  await dropOtherConnections(lock.connection);
  lock.release();
}

describe.each([
  ['the server is killed', killAndRestartServer],
  ['PostgreSQL drops its connections', dropConnections],
])('when %s', (description, injectFault) => {
  /** Injects the fault while a request that `startRequests` causes is waiting for the table. */
  async function interruptAtTable(tableName, lockMode, startRequests) {
    const lock = await lockTable(database.pool, tableName, lockMode);
    await startRequests();
    await lock.waitForBlockedQuery();
    await injectFault(lock);
  }

  test('during an upload, the phone sends the file again and it is stored once', async () => {
    const activity = await createSyncedEntry('Course');
    const file = await buildPdfFile('Certificate.pdf');

    await interruptAtTable('evidence', 'exclusive', () => attachFile(activity, file));
    await waitUntilSent(phone);

    expect(await downloadFiles()).toEqual([Buffer.from(file.content)]);
  });

  test('partway through the outbox, each change reaches the server once', async () => {
    const [deletedEntry, editedEntry] = [await createSyncedEntry('Deleted'), await createSyncedEntry('Original')];
    await phone.setOnline(false);
    await phone.actions.deleteActivity(deletedEntry.id);
    await phone.actions.saveActivity({...editedEntry, title: 'Edited'});
    await saveEntry('New');

    await interruptAtTable('activity_mutations', 'exclusive', () => phone.setOnline(true));
    await waitUntilSent(phone);

    expect(listTitles(await listServerActivities(phone))).toEqual(['Edited', 'New']);
  });

  test('during a pull, the phone pulls again and receives each activity once', async () => {
    await otherPhone.setOnline(false);
    await createSyncedEntry('First');
    await createSyncedEntry('Second');

    await interruptAtTable('reminder_settings', 'access exclusive', () => otherPhone.setOnline(true));
    await waitUntil(otherPhone, () => otherPhone.read('activities').length > 0);

    expect(listTitles(otherPhone.read('activities'))).toEqual(['First', 'Second']);
  });
});

test('an upload that meets a storage outage is sent again and stored once', async () => {
  const activity = await createSyncedEntry('Course');
  const file = await buildPdfFile('Certificate.pdf');

  await withStorageOutage(server.storageDirectory, async () => {
    await attachFile(activity, file);
    await phone.network.waitForStatus(503);
  });
  await waitUntilSent(phone);

  expect(await downloadFiles()).toEqual([Buffer.from(file.content)]);
});

describe('when a restore takes the CV back', () => {
  async function editCv(targetPhone, changes) {
    await targetPhone.actions.updateCvProfile(changes);
    await targetPhone.actions.sync();
  }

  /** Returns a function that takes both phones offline, and sets the user's CV and sync version back to the present. */
  async function createBackup() {
    const {userId} = phone.getState();
    const row = await database.db.selectFrom('cvProfiles').selectAll().where('userId', '=', userId).executeTakeFirst();
    return async function restoreBackup() {
      await Promise.all([phone.setOnline(false), otherPhone.setOnline(false)]);
      await database.db.updateTable('cvProfiles').set(row).where('userId', '=', userId).execute();
      await database.db.updateTable('users').set({syncVersion: row.syncVersion}).where('id', '=', userId).execute();
    };
  }

  async function reconnect(targetPhone) {
    await targetPhone.setOnline(true);
    await targetPhone.actions.sync();
  }

  test('an edit of another field, sent first, does not cost the lost summary', async () => {
    await editCv(phone, {summary: 'In the backup'});
    const restoreBackup = await createBackup();
    await editCv(phone, {summary: 'Lost'});
    await restoreBackup();
    await phone.actions.updateCvProfile({qualifications: ['BDSc']});

    await reconnect(phone);
    await reconnect(otherPhone);

    expect(otherPhone.read('cvProfile')).toMatchObject({summary: 'Lost', qualifications: ['BDSc']});
  });

  test('the later of two lost summaries wins when the earlier one is resent first', async () => {
    await editCv(phone, {summary: 'In the backup'});
    const restoreBackup = await createBackup();
    await editCv(phone, {summary: 'Earlier'});
    await phone.setOnline(false);
    await editCv(otherPhone, {summary: 'Later'});
    await restoreBackup();

    await reconnect(phone);
    await reconnect(otherPhone);
    await phone.actions.sync();

    expect(phone.read('cvProfile').summary).toBe('Later');
  });
});
