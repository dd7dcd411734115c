import {createActivityRecord, listEvidence} from './activityRecord';
import {getDocumentRecord} from './documentRecord';
import {getActivityKey, getEvidenceDirectory, isActivityKey, OBSOLETE_PATHS_KEY} from './keys';

/**
 * Adds record access to a local store, and ties evidence files to their records: a write that drops evidence also
 * lists its directory as obsolete, so the files are removed even when the app is killed right after that write.
 */
export function createRecordStore(localStore, files) {
  const getObsoletePaths = () => localStore.get(OBSOLETE_PATHS_KEY) ?? [];
  const getActivityRecord = id => localStore.get(getActivityKey(id)) ?? createActivityRecord(id);

  function listDroppedDirectories([key, record]) {
    const previousRecord = isActivityKey(key) && localStore.get(key);
    if (!previousRecord) {
      return [];
    }
    const keptIds = listEvidence(record).map(({id}) => id);
    const droppedEvidence = listEvidence(previousRecord).filter(({id}) => !keptIds.includes(id));
    return droppedEvidence.map(({id}) => getEvidenceDirectory(localStore.userId, id));
  }

  /** Never rejects: a path that cannot be removed stays listed for the next call. */
  async function removeObsoleteFiles() {
    const paths = getObsoletePaths();
    if (paths.length === 0) {
      return;
    }
    const results = await Promise.allSettled(paths.map(path => files.remove(path)));
    const removedPaths = new Set(paths.filter((_, index) => results[index].status === 'fulfilled'));
    await Promise.allSettled([
      localStore.update(() => ({[OBSOLETE_PATHS_KEY]: getObsoletePaths().filter(path => !removedPaths.has(path))})),
    ]);
  }

  async function update(getNewValues) {
    await localStore.update(() => {
      const newValues = getNewValues();
      const droppedDirectories = Object.entries(newValues).flatMap(listDroppedDirectories);
      return {...newValues, [OBSOLETE_PATHS_KEY]: [...getObsoletePaths(), ...droppedDirectories]};
    });
    await removeObsoleteFiles();
  }

  return {
    ...localStore,
    update,
    removeObsoleteFiles,
    getActivityRecord,
    listActivityRecords: () => localStore.listKeys().filter(isActivityKey).map(localStore.get),
    updateActivity: (id, transform) => update(() => ({[getActivityKey(id)]: transform(getActivityRecord(id))})),
    updateDocument: (key, transform) => update(() => ({[key]: transform(getDocumentRecord(localStore, key))})),
  };
}
