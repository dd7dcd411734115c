/**
 * A document is a record that each user has once. It is stored as `{server, changes, error}`: the server's version,
 * the unsent top-level fields, and the server's reason for rejecting them. `isUnconfirmed` marks a document that a
 * restored server has yet to report.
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
    nullableFields: ['firstRegistrationDate'],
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

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function filterFields(object, predicate) {
  return Object.fromEntries(Object.entries(object).filter(([name, value]) => predicate(name, value)));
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
  // A new edit must not carry the `editedAt` of a queued lost version, or the server could ignore it as an older one.
  const isNewEdit = hasUserChanges(key, {changes: newChanges});
  const queuedChanges = filterFields(record.changes, name => name !== 'editedAt' || !isNewEdit);
  return {...record, changes: {...queuedChanges, ...newChanges}, error: null};
}

function isServerBehind(record, server) {
  return Boolean(record.server) && (!server || (server.editedAt ?? '') < (record.server.editedAt ?? ''));
}

/** The changes that resend `record.server`. They keep its date unless a new edit is queued with them. */
function getLostChanges(key, record) {
  const {userFields, nullableFields = []} = DOCUMENTS[key];
  const names = hasUserChanges(key, record) ? userFields : [...userFields, 'editedAt'];
  return filterFields(
    record.server,
    (name, value) => names.includes(name) && (value !== null || nullableFields.includes(name)),
  );
}

/**
 * Stores the server's version. When the phone had synced a later one, which a restored server lacks, that is queued.
 * @param server Null when a restored server has no such document.
 */
export function mergeServerDocument(key, record, server) {
  const lostChanges = isServerBehind(record, server) ? getLostChanges(key, record) : {};
  return {server, changes: {...lostChanges, ...record.changes}, error: record.error};
}

/** Fields that were changed again while the request was in flight stay queued. */
export function acknowledgeDocumentChanges(key, record, sentChanges, server) {
  if (isServerBehind(record, server)) {
    return mergeServerDocument(key, record, server);
  }
  return {
    server,
    changes: filterFields(record.changes, (name, value) => !isEqual(value, sentChanges[name])),
    error: null,
  };
}

export function rejectDocumentChanges(record, sentChanges, {code, fields}) {
  return isEqual(record.changes, sentChanges) ? {...record, error: {code, fields}} : record;
}
