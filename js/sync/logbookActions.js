import {LIMITS} from 'cpd-rules';
import uuid from 'react-native-uuid';
import {createActivityRecord, getSyncState} from './activityRecord';
import {applyDocumentChanges, DOCUMENT_KEYS, getDocumentRecord, mergeServerDocument} from './documentRecord';
import {createEvidenceFiles} from './evidenceFiles';
import {getActivityKey, getLocalValueKey} from './keys';
import {
  addUploads,
  applyDelete,
  applyEdit,
  applyEvidenceRemoval,
  clearRejection,
  discardEdits,
  restartUpload,
} from './localChanges';
import {LogbookError} from './LogbookError';
import {mergeServerActivity} from './serverChanges';

/** What screens do to the logbook. A change resolves once it is on disk; the sync that it starts is not awaited. */
export function createLogbookActions({store, view, client, engine, files, getNow}) {
  const {findEvidence, storeFiles, ...evidencePathActions} = createEvidenceFiles({store, view, client, files});
  const readActivity = id => view.read(getActivityKey(id));

  function requireActivity(id) {
    if (!readActivity(id)) {
      throw new LogbookError('activity_not_found', `No activity has id ${id}`);
    }
    return readActivity(id);
  }

  function createRecord(id, fields, storedFiles) {
    if (view.read('activities').length >= LIMITS.activitiesPerUser) {
      throw new LogbookError('activity_limit_reached', `A user may have ${LIMITS.activitiesPerUser} activities`);
    }
    return addUploads(applyEdit(createActivityRecord(id), fields, getNow()), storedFiles, getNow());
  }

  async function saveActivity(fields, pickedFiles = []) {
    const id = fields.id ?? uuid.v4();
    await storeFiles(pickedFiles, storedFiles =>
      store.updateActivity(id, record =>
        fields.id
          ? addUploads(applyEdit(record, fields, getNow()), storedFiles, getNow())
          : createRecord(id, fields, storedFiles),
      ),
    );
    return readActivity(id);
  }

  /** Replaces an activity that was deleted on another phone with a manual one that has its fields and local files. */
  async function saveActivityAsNew(id) {
    const newId = uuid.v4();
    const localEvidence = requireActivity(id).evidence.filter(({localPath}) => localPath);
    await storeFiles(
      localEvidence.map(item => ({...item, path: item.localPath})),
      storedFiles =>
        store.update(() => ({
          [getActivityKey(newId)]: createRecord(newId, requireActivity(id), storedFiles),
          [getActivityKey(id)]: applyDelete(store.getActivityRecord(id)),
        })),
    );
    return readActivity(newId);
  }

  function attachEvidence(activityId, pickedFiles) {
    return storeFiles(pickedFiles, storedFiles =>
      store.updateActivity(activityId, record => {
        requireActivity(activityId);
        return addUploads(record, storedFiles, getNow());
      }),
    );
  }

  /** @param {string} id An activity's id, or `user`, `cvProfile` or `reminders`. */
  function discardRejectedChange(id) {
    if (DOCUMENT_KEYS.includes(id)) {
      return store.updateDocument(id, record => (record.error ? {...record, changes: {}, error: null} : record));
    }
    return store.updateActivity(id, record =>
      ['rejected', 'deleted_elsewhere'].includes(getSyncState(record)) ? discardEdits(record) : record,
    );
  }

  function retryRejectedChanges() {
    return store.update(() =>
      Object.fromEntries([
        ...view.listUnsyncedRecords().map(record => [getActivityKey(record.id), clearRejection(record)]),
        ...DOCUMENT_KEYS.map(key => [key, {...getDocumentRecord(store, key), error: null}]),
      ]),
    );
  }

  function applyServerActivity(activity) {
    return store.updateActivity(activity.id, record =>
      record.server?.updatedAt > activity.updatedAt ? record : mergeServerActivity(record, activity),
    );
  }

  function applyServerUser(user) {
    return store.updateDocument('user', record =>
      user.id === store.userId ? mergeServerDocument('user', record, user) : record,
    );
  }

  function setLocalValue(name, getValue) {
    const key = getLocalValueKey(name);
    return store.update(() => ({[key]: getValue(store.get(key)) ?? null}));
  }

  const changeEvidence = transform => async evidenceId =>
    store.updateActivity(findEvidence(evidenceId).activityId, record => transform(record, evidenceId));

  const changeDocument = key => async changes => {
    const previousRecord = store.get(key);
    await store.updateDocument(key, record => applyDocumentChanges(key, record, changes));
    // Reminders are recalculated after every sync, so an update that changes nothing must not start another.
    if (store.get(key) !== previousRecord) {
      engine.sync();
    }
  };

  function withSync(action) {
    return async (...parameters) => {
      const result = await action(...parameters);
      engine.sync();
      return result;
    };
  }

  return {
    saveActivity: withSync(saveActivity),
    saveActivityAsNew: withSync(saveActivityAsNew),
    deleteActivity: withSync(id => store.updateActivity(id, applyDelete)),
    discardRejectedChange: withSync(discardRejectedChange),
    retryRejectedChanges: withSync(retryRejectedChanges),
    attachEvidence: withSync(attachEvidence),
    removeEvidence: withSync(changeEvidence(applyEvidenceRemoval)),
    retryEvidence: withSync(changeEvidence(restartUpload)),
    ...evidencePathActions,
    updateProfile: changeDocument('user'),
    updateCvProfile: changeDocument('cvProfile'),
    updateReminders: changeDocument('reminders'),
    applyServerUser,
    applyServerActivity,
    setLocalValue,
    sync: engine.sync,
    // Hooks re-render one tick after a change, so code that continues after an `await` reads these instead.
    getUser: () => view.read('user'),
    getActivities: () => view.read('activities'),
    getSyncStatus: () => view.read('syncStatus'),
  };
}
