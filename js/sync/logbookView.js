import {createActivityIndex} from './activityIndex';
import {DOCUMENT_KEYS, getDocumentRecord, hasUserChanges, toLocalDocument} from './documentRecord';
import {createEmitter} from './emitter';
import {isActivityKey, PULL_STATE_KEY} from './keys';

export const getUploadProgressTopic = evidenceId => `uploadProgress/${evidenceId}`;

/**
 * What screens read, by topic: `activities`, `orphanedActivities`, `syncStatus`, an upload's progress, or a store key.
 * `read(topic)` returns the same object until the listeners are told that the topic changed.
 */
export function createLogbookView(store) {
  const index = createActivityIndex();
  const emitter = createEmitter();
  const valuesByTopic = new Map();
  let networkState = {isOnline: true, isSyncing: false};

  function publish(topic, value) {
    if (valuesByTopic.get(topic) !== value) {
      valuesByTopic.set(topic, value);
      emitter.emit(topic);
    }
  }

  function publishIfDifferent(topic, value) {
    if (JSON.stringify(valuesByTopic.get(topic)) !== JSON.stringify(value)) {
      publish(topic, value);
    }
  }

  function publishSyncStatus() {
    const counts = index.getCounts();
    const changedDocuments = DOCUMENT_KEYS.filter(key => hasUserChanges(key, getDocumentRecord(store, key)));
    const rejectedDocumentCount = changedDocuments.filter(key => store.get(key).error).length;
    const lastSyncedAt = store.get(PULL_STATE_KEY)?.lastSyncedAt ?? null;
    publishIfDifferent('syncStatus', {
      ...networkState,
      ...counts,
      hasPulled: lastSyncedAt !== null,
      lastSyncedAt,
      pendingChangeCount: counts.pendingChangeCount + changedDocuments.length - rejectedDocumentCount,
      rejectedChangeCount: counts.rejectedChangeCount + rejectedDocumentCount,
    });
  }

  function publishKeys(keys) {
    index.setRecords(keys.filter(isActivityKey).map(store.get));
    keys.forEach(key => {
      if (DOCUMENT_KEYS.includes(key)) {
        publishIfDifferent(key, toLocalDocument(key, getDocumentRecord(store, key)));
      } else {
        publish(key, isActivityKey(key) ? index.getActivity(store.get(key).id) : store.get(key));
      }
    });
    publish('activities', index.getActivities());
    publish('orphanedActivities', index.getOrphanedActivities());
    publishSyncStatus();
  }

  publishKeys([...DOCUMENT_KEYS, ...store.listKeys()]);
  store.subscribe(changes => publishKeys(changes.map(({key}) => key)));

  return {
    read: topic => valuesByTopic.get(topic),
    subscribe: emitter.subscribe,
    listUnsyncedRecords: index.listUnsyncedRecords,
    setUploadProgress: (evidenceId, fraction) => publish(getUploadProgressTopic(evidenceId), fraction),
    setNetworkState(changes) {
      networkState = {...networkState, ...changes};
      publishSyncStatus();
    },
  };
}
