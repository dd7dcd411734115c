/**
 * A document is a record that each user has once. It is stored as `{server, changes, error}`: the server's version,
 * the unsent top-level fields, and the server's reason for rejecting them. `isUnconfirmed` marks a document that a
 * restored server has yet to report. A field in `changes.editTimes` is not a new edit but one that such a server lost.
 */
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {updateCvProfile} from '../api/cvProfile';
import {updateUser} from '../api/me';
import {updateReminders} from '../api/reminders';

/** By store key. `userFields` hold what the user entered, as opposed to what the app or the server derives. */
export const DOCUMENTS = {
  user: {
    send: updateUser,
    userFields: ['fullName', 'profession', 'division', 'registrationNo', 'registrationExpiry', 'firstRegistrationDate'],
  },
  cvProfile: {
    send: updateCvProfile,
    userFields: ['summary', 'qualifications', 'includedActivityIds'],
    defaultValue: {summary: '', qualifications: [], includedActivityIds: []},
  },
  reminders: {
    send: updateReminders,
    userFields: ['settings'],
    defaultValue: {settings: DEFAULT_REMINDER_SETTINGS, items: []},
  },
};

export const DOCUMENT_KEYS = Object.keys(DOCUMENTS);

const EMPTY_RECORD = {server: null, changes: {}, error: null};
const EARLIEST_EDIT_TIME = new Date(0).toISOString();

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function filterFields(object, predicate) {
  return Object.fromEntries(Object.entries(object).filter(([name, value]) => predicate(name, value)));
}

/** Returns `changes` with the entries of `editTimes` for the fields that it has. */
function setEditTimes(changes, editTimes) {
  const fields = filterFields(changes, name => name !== 'editTimes');
  const fieldTimes = filterFields(editTimes, name => name in fields);
  return Object.keys(fieldTimes).length > 0 ? {...fields, editTimes: fieldTimes} : fields;
}

export function getDocumentRecord(store, key) {
  return store.get(key) ?? EMPTY_RECORD;
}

export function toLocalDocument(key, {server, changes, error}) {
  return {...DOCUMENTS[key].defaultValue, ...server, ...changes, ...(error && {syncError: error})};
}

export function isDocumentPending({changes, error}) {
  return !error && Object.keys(changes).length > 0;
}

export function hasUserChanges(key, {changes}) {
  return DOCUMENTS[key].userFields.some(name => name in changes);
}

/** Only fields that differ are queued, so that saving a whole form keeps another phone's change to other fields. */
export function applyDocumentChanges(key, record, changes) {
  const current = toLocalDocument(key, record);
  const newChanges = filterFields(changes, (name, value) => value !== undefined && !isEqual(value, current[name]));
  const editTimes = filterFields(record.changes.editTimes ?? {}, name => !(name in newChanges));
  return {...record, changes: setEditTimes({...record.changes, ...newChanges}, editTimes), error: null};
}

/**
 * Returns the edit time of each field whose synced value on this phone is later than the server's. A value from before
 * the server kept edit times has none, so after a restore it counts as later than a different undated value.
 */
function getLostEditTimes(key, record, server) {
  const {userFields, defaultValue} = DOCUMENTS[key];
  const serverDocument = server ?? defaultValue;
  function getEditTime(name) {
    const value = record.server?.[name] ?? null;
    const isUndatedChange = record.isUnconfirmed && value !== null && !isEqual(value, serverDocument[name]);
    return record.server?.editTimes?.[name] ?? (isUndatedChange ? EARLIEST_EDIT_TIME : '');
  }
  const editTimes = Object.fromEntries(userFields.map(name => [name, getEditTime(name)]));
  return filterFields(editTimes, (name, time) => time > (serverDocument.editTimes?.[name] ?? ''));
}

/**
 * Stores the server's version, and queues the fields that this phone had synced and a restored server lacks.
 * @param server Null when a restored server has no such document.
 */
export function mergeServerDocument(key, record, server) {
  const lostTimes = filterFields(getLostEditTimes(key, record, server), name => !(name in record.changes));
  const lostFields = filterFields(record.server ?? {}, name => name in lostTimes);
  const changes = setEditTimes({...record.changes, ...lostFields}, {...record.changes.editTimes, ...lostTimes});
  return {server, changes, error: record.error};
}

/** Fields that were changed again while the request was in flight stay queued. */
export function acknowledgeDocumentChanges(key, record, sentChanges, server) {
  const {changes} = mergeServerDocument(key, record, server);
  const unsentFields = filterFields(changes, (name, value) => !isEqual(value, sentChanges[name]));
  return {server, changes: setEditTimes(unsentFields, changes.editTimes ?? {}), error: null};
}

export function rejectDocumentChanges(record, sentChanges, {code, fields}) {
  return isEqual(record.changes, sentChanges) ? {...record, error: {code, fields}} : record;
}
