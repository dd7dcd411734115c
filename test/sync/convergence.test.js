import fc from 'fast-check';
import {logOut} from '../../js/api/auth';
import {buildActivityFields} from '../builders';
import {setUpApiServer} from './apiServer';
import {commandArbitrary, createModel, runCommand} from './commands';
import {buildPdfFile, listServerActivities, signInPhone, startUserPhones} from './connectedPhone';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20251201);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 20);
const TIMEOUT_PER_RUN_MS = 20_000;
/** A file removed on one phone and sent again by the other takes three rounds to disappear from both. */
const SYNC_ROUND_COUNT = 3;

const server = setUpApiServer();

const sortBy = (items, field) => [...items].sort((first, second) => first[field].localeCompare(second[field]));

/** The fields that the server and a phone have in common, in a fixed order. */
function summarizeActivities(activities) {
  return sortBy(activities, 'title').map(({id, title, notes, updatedAt, evidence}) => ({
    id,
    title,
    notes,
    updatedAt,
    files: sortBy(evidence, 'fileName').map(item => [item.fileName, item.id, item.uploadState]),
  }));
}

async function syncWithoutFaults(phones) {
  for (const phone of phones) {
    phone.network.clearFaults();
    await phone.setOnline(true);
  }
  for (const phone of Array(SYNC_ROUND_COUNT).fill(phones).flat()) {
    await phone.network.waitForResponses();
    const evidence = phone.read('activities').flatMap(activity => activity.evidence);
    const failedEvidence = evidence.filter(({errorCode}) => errorCode === 'upload_failed');
    await Promise.allSettled(failedEvidence.map(({id}) => phone.actions.retryEvidence(id)));
    await phone.actions.sync({includeUploads: true});
  }
}

function assertServerMatchesModel(serverActivities, entries) {
  const liveEntries = entries.filter(entry => entry.deletingPhones.length === 0);
  expect(serverActivities.map(({title}) => title).sort()).toEqual(liveEntries.map(({title}) => title).sort());
  for (const {title, latestNotes, files} of liveEntries) {
    const {notes, evidence} = serverActivities.find(activity => activity.title === title);
    const expectedFileNames = files.filter(file => !file.isRemoved).map(({fileName}) => fileName);
    expect([...latestNotes]).toContain(notes);
    expect(evidence.map(({fileName}) => fileName).sort()).toEqual(expectedFileNames.sort());
  }
}

/** Work that never reached the server, because another phone had deleted its activity, must still be on the phone. */
function assertUndeliveredWorkIsKept(phone, entries) {
  for (const {title, lastNotesByPhone, files} of entries.filter(entry => !entry.deletingPhones.includes(phone))) {
    const ownFiles = files.filter(file => file.phone === phone && !file.isRemoved);
    const savedValues = [lastNotesByPhone.get(phone), ...ownFiles.map(({fileName}) => fileName)].filter(Boolean);
    const orphan = phone.read('orphanedActivities').find(activity => activity.title === title);
    const keptValues = orphan ? [orphan.notes, ...orphan.evidence.map(({fileName}) => fileName)] : [];
    expect(keptValues).toEqual(expect.arrayContaining(savedValues.filter(value => !phone.network.hasDelivered(value))));
  }
}

async function assertFilesAreIntact(phone, entries) {
  const allFiles = entries.flatMap(entry => entry.files);
  const activities = [...phone.read('activities'), ...phone.read('orphanedActivities')];
  const expectedPaths = [];
  for (const {id, fileName} of activities.flatMap(activity => activity.evidence)) {
    const path = await phone.actions.getEvidencePath(id);
    const {content} = allFiles.find(file => file.fileName === fileName);
    expect(phone.services.files.readBytes(path).equals(content)).toBe(true);
    expectedPaths.push(path);
  }
  expect(phone.listEvidencePaths()).toEqual(expectedPaths.sort());
}

async function runScenario(commands) {
  const {phones} = await startUserPhones(server.url, 2);
  const model = createModel();
  for (const command of commands) {
    await runCommand(command, phones, model);
  }
  await syncWithoutFaults(phones);

  const entries = [...model.entriesByTitle.values()];
  const serverActivities = await listServerActivities(phones[0]);
  assertServerMatchesModel(serverActivities, entries);
  for (const phone of phones) {
    expect(summarizeActivities(phone.read('activities'))).toEqual(summarizeActivities(serverActivities));
    expect(phone.read('syncStatus').pendingChangeCount).toBe(0);
    expect(phone.services.crashReporter.getRecordedErrors()).toEqual([]);
    assertUndeliveredWorkIsKept(phone, entries);
    await assertFilesAreIntact(phone, entries);
    await phone.session.stop();
  }
}

test(
  'two phones converge with the server through random changes and faults, losing and doubling nothing',
  async () => {
    const scenarioArbitrary = fc.array(commandArbitrary, {minLength: 60, maxLength: 80});
    // Shrinking would replay hundreds of scenarios against the server.
    await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

test('an offline entry with a pending file survives a restart and a forced sign-out, and reaches the server', async () => {
  const {phones, credentials} = await startUserPhones(server.url, 2);
  const [phone, otherPhone] = phones;
  const file = await buildPdfFile('Chứng chỉ.pdf');
  await phone.setOnline(false);
  await phone.actions.saveActivity(buildActivityFields({title: 'Offline entry'}), await phone.pickFiles([file]));
  await phone.restart();

  const {refreshToken} = await phone.services.keychain.getTokens();
  await logOut(otherPhone.getState().client, refreshToken);
  const stateAfterReconnect = new Promise(phone.session.subscribe);
  await phone.setOnline(true);
  expect(await stateAfterReconnect).toMatchObject({status: 'signed_out', signOutReason: 'session_expired'});

  await phone.restart();
  await signInPhone(phone, credentials);
  await phone.actions.sync({includeUploads: true});
  await otherPhone.actions.sync();
  const activities = otherPhone.read('activities');
  expect(activities).toMatchObject([{title: 'Offline entry', evidence: [{fileName: file.fileName}]}]);
  const downloadedPath = await otherPhone.actions.getEvidencePath(activities[0].evidence[0].id);
  expect(otherPhone.services.files.readBytes(downloadedPath).equals(file.content)).toBe(true);
});
