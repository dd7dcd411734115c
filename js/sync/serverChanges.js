/** Pure transitions of an ActivityRecord for what the server reports. None of them drops unsynced work. */
import {createActivityRecord, listEvidence, pickEditableFields} from './activityRecord';
import {createEdit, createUpload} from './localChanges';

function setServerVersion(record, server) {
  const serverEvidenceIds = server.evidence.map(({id}) => id);
  const uploads = record.uploads.filter(({id}) => !serverEvidenceIds.includes(id));
  const evidenceIds = [...serverEvidenceIds, ...uploads.map(({id}) => id)];
  const localPaths = Object.fromEntries(Object.entries(record.localPaths).filter(([id]) => evidenceIds.includes(id)));
  return {...record, server, uploads, localPaths};
}

/**
 * Queues again whatever this phone had synced and a restored server lacks.
 * @param restoredActivity The server's version, or null when it has none.
 */
export function requeueLostChanges(record, restoredActivity) {
  const {server, edits, localPaths} = record;
  const confirmedRecord = {...record, server: restoredActivity, isUnconfirmed: false};
  if (!server || record.isDeleted) {
    return confirmedRecord;
  }
  const isEditLost = edits.length === 0 && (!restoredActivity || restoredActivity.updatedAt < server.updatedAt);
  const {updatedAt, createdAt} = server;
  const localEvidence = listEvidence(record).filter(({id}) => id in localPaths);
  return {
    ...confirmedRecord,
    edits: isEditLost ? [createEdit({fields: pickEditableFields(server), updatedAt, createdAt})] : edits,
    uploads: localEvidence.map(createUpload),
  };
}

/** A pending edit stays on top of the new version: the server decides the conflict when the edit is sent. */
export function mergeServerActivity(record, activity) {
  // Only a restored server reports an orphan as live; its unsynced work is then sent after all.
  const liveRecord = {...record, isOrphaned: false};
  const isRestored = record.isUnconfirmed || record.isOrphaned;
  return setServerVersion(isRestored ? requeueLostChanges(liveRecord, activity) : liveRecord, activity);
}

export function mergeTombstone(record) {
  const hasUnsyncedWork = record.edits.length > 0 || record.uploads.length > 0;
  return hasUnsyncedWork || record.isOrphaned
    ? {...record, isOrphaned: true, isUnconfirmed: false}
    : {...createActivityRecord(record.id), isDeleted: true};
}

/** The known evidence is kept, because an upload may have finished after the server wrote this response. */
export function acknowledgeEdit(record, mutationId, activity) {
  return {
    ...setServerVersion(record, {...activity, evidence: record.server?.evidence ?? activity.evidence}),
    edits: record.edits.filter(edit => edit.mutationId !== mutationId),
  };
}

export function rejectEdit(record, mutationId, {code, fields}) {
  const markEdit = edit => (edit.mutationId === mutationId ? {...edit, error: {code, fields}} : edit);
  return {...record, edits: record.edits.map(markEdit)};
}

export function acknowledgeUpload(record, evidence) {
  const isAwaited =
    record.uploads.some(({id}) => id === evidence.id) || record.removedEvidenceIds.includes(evidence.id);
  if (!isAwaited || !record.server || record.isOrphaned) {
    return record;
  }
  const otherEvidence = record.server.evidence.filter(({id}) => id !== evidence.id);
  return setServerVersion(record, {...record.server, evidence: [...otherEvidence, evidence]});
}

export function acknowledgeEvidenceRemoval(record, evidenceId) {
  if (!record.server) {
    return record;
  }
  return setServerVersion(record, {
    ...record.server,
    evidence: record.server.evidence.filter(({id}) => id !== evidenceId),
  });
}
