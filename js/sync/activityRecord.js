/** The stored form of one activity, and what can be derived from it. */
import {isVerifiedAfterEdit} from 'cpd-rules';

/**
 * @typedef {object} ActivityRecord
 * @property {string} id
 * @property {object | null} server The last version that the server reported, with its evidence.
 * @property {Edit[]} edits Unsent or rejected edits, oldest first.
 * @property {object[]} uploads Evidence that the server does not have yet.
 * @property {string[]} removedEvidenceIds Evidence that the user removed on this phone.
 * @property {Object<string, string>} localPaths The original files on this phone, by evidence id.
 * @property {boolean} isDeleted A local tombstone. The delete is pending for as long as `server` is set.
 * @property {boolean} isOrphaned Deleted on another phone while this one held an unsynced edit or file.
 * @property {boolean} isUnconfirmed The server was restored from a backup and has not reported this activity since.
 *
 * @typedef {object} Edit
 * @property {object} fields Every editable field.
 * @property {string} updatedAt
 * @property {string} createdAt
 * @property {string} mutationId
 * @property {boolean} clearsVerified
 * @property {{code: string, fields: object | null} | null} error The server's reason for rejecting the edit.
 */

const REQUIRED_FIELDS = ['title', 'type', 'category', 'startDate', 'endDate', 'hours'];
const OPTIONAL_FIELD_DEFAULTS = {providerName: '', learningOutcome: null, notes: null, courseId: null};
const MANUAL_ACTIVITY_DEFAULTS = {source: 'manual', verified: false, providerId: null, scanCodeId: null};

/** @returns {ActivityRecord} */
export function createActivityRecord(id) {
  return {
    id,
    server: null,
    edits: [],
    uploads: [],
    removedEvidenceIds: [],
    localPaths: {},
    isDeleted: false,
    isOrphaned: false,
    isUnconfirmed: false,
  };
}

export function pickEditableFields(activity) {
  return Object.fromEntries([
    ...REQUIRED_FIELDS.map(name => [name, activity[name]]),
    ...Object.entries(OPTIONAL_FIELD_DEFAULTS).map(([name, defaultValue]) => [name, activity[name] ?? defaultValue]),
  ]);
}

/** Lists the evidence that the user sees. An orphan's evidence is gone from the server, so only local files remain. */
export function listEvidence(record) {
  const isAvailable = ({id}) => (record.isOrphaned ? id in record.localPaths : !record.removedEvidenceIds.includes(id));
  return record.isDeleted ? [] : [...(record.server?.evidence ?? []).filter(isAvailable), ...record.uploads];
}

export function listPendingRemovals(record) {
  const evidence = record.isDeleted || record.isOrphaned ? [] : (record.server?.evidence ?? []);
  return evidence.filter(({id}) => record.removedEvidenceIds.includes(id));
}

export function getSyncState(record) {
  if (record.isOrphaned) {
    return 'deleted_elsewhere';
  }
  if (record.isDeleted) {
    return record.server ? 'pending' : 'synced';
  }
  if (record.edits.some(edit => edit.error)) {
    return 'rejected';
  }
  return record.edits.length > 0 || listPendingRemovals(record).length > 0 ? 'pending' : 'synced';
}

/** Returns the activity that screens show: the server's version with the local changes on top. */
export function toLocalActivity(record) {
  if (!record || record.isDeleted || (!record.server && record.edits.length === 0)) {
    return undefined;
  }
  const {id, server, edits, localPaths} = record;
  const lastEdit = edits[edits.length - 1];
  return {
    ...(server ?? {id, ...MANUAL_ACTIVITY_DEFAULTS, createdAt: lastEdit.createdAt}),
    ...(lastEdit && {
      ...lastEdit.fields,
      updatedAt: lastEdit.updatedAt,
      verified:
        Boolean(server) && edits.every(edit => !edit.clearsVerified && isVerifiedAfterEdit(server, edit.fields)),
    }),
    evidence: listEvidence(record).map(item => ({errorCode: null, ...item, localPath: localPaths[item.id] ?? null})),
    syncState: getSyncState(record),
    syncError: edits.find(edit => edit.error)?.error ?? null,
  };
}
