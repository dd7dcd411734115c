import fc from 'fast-check';
import {buildActivityFields} from '../builders';
import {flushPromises} from '../startPhone';
import {buildPdfFile} from './connectedPhone';

const DAY_MS = 86_400_000;
const MAX_FILES_PER_ENTRY = 4;
/** A sync can delete an activity or a file between the user's choice and the write, which then refuses. */
const CONCURRENT_DELETE_CODES = ['activity_not_found', 'evidence_not_found'];

/**
 * What the user has done, for comparison with what the phones and the server end up with. Every title, note and file
 * name is unique, so each can be traced.
 */
export function createModel() {
  return {entriesByTitle: new Map(), valueCount: 0};
}

function createUniqueText(model, prefix) {
  model.valueCount += 1;
  return `${prefix}-${model.valueCount}`;
}

function withActivity(run) {
  return async context => {
    const {phone, model, index} = context;
    const activities = phone.read('activities');
    const activity = activities[index % activities.length];
    if (activity) {
      await run({...context, activity, entry: model.entriesByTitle.get(activity.title)});
    }
  };
}

async function createEntry({phone, model}) {
  const title = createUniqueText(model, 'title');
  const notes = createUniqueText(model, 'notes');
  // `latestNotes` holds the edits that no later edit was based on; one of them must win.
  const entry = {title, latestNotes: new Set([notes]), lastNotesByPhone: new Map([[phone, notes]])};
  model.entriesByTitle.set(title, {...entry, files: [], deletingPhones: []});
  await phone.actions.saveActivity(buildActivityFields({title, notes, endDate: '2024-05-01'}));
}

async function editEntry({phone, model, activity, entry}) {
  const notes = createUniqueText(model, 'notes');
  await phone.actions.saveActivity({...activity, notes});
  entry.latestNotes.delete(activity.notes);
  entry.latestNotes.add(notes);
  entry.lastNotesByPhone.set(phone, notes);
}

async function deleteEntry({phone, activity, entry}) {
  await phone.actions.deleteActivity(activity.id);
  entry.deletingPhones.push(phone);
}

async function attachFile({phone, model, activity, entry}) {
  if (entry.files.length < MAX_FILES_PER_ENTRY) {
    const file = await buildPdfFile(`${createUniqueText(model, 'file')}.pdf`);
    await phone.actions.attachEvidence(activity.id, await phone.pickFiles([file]));
    entry.files.push({...file, phone, isRemoved: false});
  }
}

async function removeFile({phone, activity, entry}) {
  const [evidence] = activity.evidence;
  if (evidence) {
    await phone.actions.removeEvidence(evidence.id);
    entry.files.find(({fileName}) => fileName === evidence.fileName).isRemoved = true;
  }
}

async function restartPhone({phone}) {
  await phone.session.stop();
  await phone.network.waitForResponses();
  await phone.restart();
}

/** Both phones change one activity. The first does so offline, or loses the reply and then goes offline. */
async function causeConflict({phone, otherPhone, changeNames, isReplyLost, ...context}) {
  for (const syncingPhone of [phone, otherPhone, phone]) {
    await syncingPhone.setOnline(true);
    await syncingPhone.actions.sync();
  }
  phone.clock.skewMs = context.skewMs;
  await (isReplyLost ? phone.network.queueFaults(['lost_reply']) : phone.setOnline(false));
  await COMMANDS[changeNames[0]].run({...context, phone});
  await flushPromises();
  await phone.network.waitForResponses();
  await phone.setOnline(false);

  await otherPhone.actions.sync();
  await COMMANDS[changeNames[1]].run({...context, phone: otherPhone});
  await otherPhone.actions.sync();
}

const COMMANDS = {
  create: {weight: 4, run: createEntry},
  edit: {weight: 7, run: withActivity(editEntry)},
  delete: {weight: 2, run: withActivity(deleteEntry)},
  attach: {weight: 5, run: withActivity(attachFile)},
  removeFile: {weight: 2, run: withActivity(removeFile)},
  sync: {weight: 6, run: ({phone}) => phone.actions.sync()},
  upload: {weight: 2, run: ({phone}) => phone.actions.sync({includeUploads: true})},
  // Lets the background sync advance by one round trip, so that the next command meets it halfway.
  advance: {weight: 4, run: ({phone}) => phone.network.waitForResponses()},
  goOffline: {weight: 2, run: ({phone}) => phone.setOnline(false)},
  goOnline: {weight: 2, run: ({phone}) => phone.setOnline(true)},
  queueFaults: {weight: 3, run: ({phone, faults}) => phone.network.queueFaults(faults)},
  skewClock: {weight: 2, run: ({phone, skewMs}) => Object.assign(phone.clock, {skewMs})},
  conflict: {weight: 3, run: causeConflict},
  restart: {weight: 2, run: restartPhone},
};

const changeNameArbitrary = fc.constantFrom('edit', 'edit', 'attach', 'removeFile', 'delete');

export const commandArbitrary = fc.record({
  name: fc.oneof(...Object.entries(COMMANDS).map(([name, {weight}]) => ({weight, arbitrary: fc.constant(name)}))),
  phoneIndex: fc.constantFrom(0, 1),
  index: fc.nat(2),
  faults: fc.array(fc.constantFrom('lost_reply', 'lost_request', 'unavailable', 'none'), {minLength: 1, maxLength: 3}),
  changeNames: fc.tuple(changeNameArbitrary, changeNameArbitrary),
  isReplyLost: fc.boolean(),
  skewMs: fc.constantFrom(-DAY_MS, 0, DAY_MS),
});

export async function runCommand({name, phoneIndex, ...parameters}, phones, model) {
  try {
    await COMMANDS[name].run({...parameters, phone: phones[phoneIndex], otherPhone: phones[1 - phoneIndex], model});
  } catch (error) {
    if (!CONCURRENT_DELETE_CODES.includes(error.code)) {
      throw error;
    }
  }
}
