import {createActivity, deleteActivity, updateActivity} from '../api/activities';
import {deleteEvidence} from '../api/evidence';
import {getSyncState, listPendingRemovals} from './activityRecord';
import {
  acknowledgeDocumentChanges,
  DOCUMENT_KEYS,
  DOCUMENTS,
  getDocumentRecord,
  isDocumentPending,
  rejectDocumentChanges,
} from './documentRecord';
import {acknowledgeEdit, acknowledgeEvidenceRemoval, mergeTombstone, rejectEdit} from './serverChanges';

const isNotFound = error => error.isRejection && error.status === 404;

function ignoreMissing(error) {
  if (!isNotFound(error) && error.code !== 'activity_deleted') {
    throw error;
  }
}

/**
 * Sends unsynced changes. They are stored inside their records, so a change and its outbox entry are one write. Each
 * response is applied to the record as it is by then, which may have changed while the request was in flight.
 */
export function createOutbox({store, view, client}) {
  async function sendEdit({id, server}, {fields, updatedAt, mutationId}) {
    const mutation = {...fields, updatedAt, mutationId};
    if (!server) {
      return createActivity(client, id, mutation);
    }
    try {
      return await updateActivity(client, id, mutation);
    } catch (error) {
      if (!isNotFound(error)) {
        throw error;
      }
      // The server was restored from a backup that predates the activity.
      return createActivity(client, id, mutation);
    }
  }

  async function pushEdit(record) {
    const [edit] = record.edits;
    try {
      const activity = await sendEdit(record, edit);
      await store.updateActivity(record.id, current => acknowledgeEdit(current, edit.mutationId, activity));
    } catch (error) {
      if (!error.isRejection) {
        throw error;
      }
      await store.updateActivity(record.id, current =>
        error.code === 'activity_deleted' ? mergeTombstone(current) : rejectEdit(current, edit.mutationId, error),
      );
    }
  }

  async function pushDelete({id}) {
    await deleteActivity(client, id).catch(ignoreMissing);
    await store.updateActivity(id, mergeTombstone);
  }

  async function pushEvidenceRemoval(record) {
    const [{id}] = listPendingRemovals(record);
    await deleteEvidence(client, id).catch(ignoreMissing);
    await store.updateActivity(record.id, current => acknowledgeEvidenceRemoval(current, id));
  }

  function getNextPush(record) {
    if (listPendingRemovals(record).length > 0) {
      return pushEvidenceRemoval;
    }
    if (getSyncState(record) !== 'pending') {
      return null;
    }
    return record.isDeleted ? pushDelete : pushEdit;
  }

  async function pushActivity(id) {
    for (let record = store.getActivityRecord(id); getNextPush(record); record = store.getActivityRecord(id)) {
      await getNextPush(record)(record);
    }
  }

  async function pushDocument(key) {
    const {changes} = getDocumentRecord(store, key);
    try {
      const server = await DOCUMENTS[key].send(client, changes);
      await store.updateDocument(key, current => acknowledgeDocumentChanges(key, current, changes, server));
    } catch (error) {
      if (!error.isRejection) {
        throw error;
      }
      await store.updateDocument(key, current => rejectDocumentChanges(current, changes, error));
    }
  }

  /** Deletes go first, since they make room under the activity limit; documents last, since the CV names activities. */
  function listPushes() {
    const records = view.listUnsyncedRecords().filter(getNextPush);
    const orderedRecords = [
      ...records.filter(({isDeleted}) => isDeleted),
      ...records.filter(({isDeleted}) => !isDeleted),
    ];
    const documentKeys = DOCUMENT_KEYS.filter(key => isDocumentPending(getDocumentRecord(store, key)));
    return [
      ...orderedRecords.map(record => () => pushActivity(record.id)),
      ...documentKeys.map(key => () => pushDocument(key)),
    ];
  }

  /**
   * Rejects when the server is unavailable. A failure of one record does not hold up the others.
   * @returns {Promise<Error[]>} The failures of single records.
   */
  async function flush() {
    const errors = [];
    for (const push of listPushes()) {
      await push().catch(error => {
        if (error.isUnavailable) {
          throw error;
        }
        errors.push(error);
      });
    }
    return errors;
  }

  return {flush, isEmpty: () => listPushes().length === 0};
}
