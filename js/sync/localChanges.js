/** Pure transitions of an ActivityRecord for what the user does on this phone. */
import {isVerifiedAfterEdit, LIMITS, VERIFIED_READ_ONLY_FIELDS} from 'cpd-rules';
import uuid from 'react-native-uuid';
import {createActivityRecord, listEvidence, pickEditableFields, toLocalActivity} from './activityRecord';
import {LogbookError} from './LogbookError';

const PENDING_UPLOAD_STATE = {uploadState: 'pending', errorCode: null, attemptCount: 0};

export function createEdit({fields, updatedAt, createdAt, clearsVerified = false}) {
  return {fields, updatedAt, createdAt, clearsVerified, mutationId: uuid.v4(), error: null};
}

export function createUpload({id, activityId, fileName, mimeType, sizeBytes, createdAt}) {
  return {id, activityId, fileName, mimeType, sizeBytes, createdAt, ...PENDING_UPLOAD_STATE};
}

/** An edit is later than every version that the phone knows, even when its clock is slow. */
function getEditTimestamp({server, edits}, now) {
  const knownTimes = [server, ...edits].filter(Boolean).map(({updatedAt}) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(now, ...knownTimes)).toISOString();
}

export function applyEdit(record, changes, now) {
  if (record.isDeleted && record.server) {
    throw new LogbookError('activity_not_found', `Activity ${record.id} was deleted on this phone`);
  }
  const current = toLocalActivity(record);
  const fields = pickEditableFields({...current, ...changes});
  if (current && JSON.stringify(fields) === JSON.stringify(pickEditableFields(current))) {
    // Saving an unchanged form must not overwrite another phone's edit.
    return clearRejection(record);
  }
  const isVerified = Boolean(current) && isVerifiedAfterEdit(current, fields);
  const signedValues = isVerified ? VERIFIED_READ_ONLY_FIELDS.map(name => [name, current[name]]) : [];
  const edit = createEdit({
    fields: {...fields, ...Object.fromEntries(signedValues)},
    updatedAt: getEditTimestamp(record, now),
    createdAt: current?.createdAt ?? new Date(now).toISOString(),
    clearsVerified: Boolean(current?.verified) && !isVerified,
  });
  if (record.isDeleted) {
    // The tombstone arrived while the form was open.
    return {...createActivityRecord(record.id), edits: [edit], isOrphaned: true};
  }
  // A new edit replaces the queued ones, except one that clears `verified`: the server must see that one too.
  return {...record, edits: [...record.edits.filter(({clearsVerified, error}) => clearsVerified && !error), edit]};
}

/** The local tombstone stays for good, so that a version that the server reports later is deleted again. */
export function applyDelete(record) {
  return {...createActivityRecord(record.id), server: record.isOrphaned ? null : record.server, isDeleted: true};
}

export function clearRejection(record) {
  return {...record, edits: record.edits.map(edit => ({...edit, error: null}))};
}

export function discardEdits(record) {
  return record.server && !record.isOrphaned ? {...record, edits: []} : applyDelete(record);
}

/** @param storedFiles Files already copied into the user's directory: `{id, path, fileName, mimeType, sizeBytes}`. */
export function addUploads(record, storedFiles, now) {
  const fileCount = listEvidence(record).length + storedFiles.length;
  if (storedFiles.length > 0 && fileCount > LIMITS.evidenceFilesPerActivity) {
    const message = `An activity may have ${LIMITS.evidenceFilesPerActivity} files, received ${fileCount}`;
    throw new LogbookError('evidence_limit_reached', message);
  }
  const createdAt = new Date(now).toISOString();
  return {
    ...record,
    uploads: [...record.uploads, ...storedFiles.map(file => createUpload({...file, activityId: record.id, createdAt}))],
    localPaths: {...record.localPaths, ...Object.fromEntries(storedFiles.map(({id, path}) => [id, path]))},
  };
}

export function updateUpload(record, evidenceId, changes) {
  return {...record, uploads: record.uploads.map(item => (item.id === evidenceId ? {...item, ...changes} : item))};
}

export function restartUpload(record, evidenceId) {
  return updateUpload(record, evidenceId, PENDING_UPLOAD_STATE);
}

/** The id is kept even for a pending upload, which the server may have stored without the phone knowing. */
export function applyEvidenceRemoval(record, evidenceId) {
  return {
    ...record,
    uploads: record.uploads.filter(({id}) => id !== evidenceId),
    removedEvidenceIds: [...record.removedEvidenceIds, evidenceId],
    localPaths: Object.fromEntries(Object.entries(record.localPaths).filter(([id]) => id !== evidenceId)),
  };
}
