import {getSyncState, toLocalActivity} from './activityRecord';

function compareNewestFirst(first, second) {
  if (first.endDate !== second.endDate) {
    return first.endDate > second.endDate ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return Number(first.id < second.id) - Number(first.id > second.id);
}

function findSortedIndex(activities, activity) {
  let lowIndex = 0;
  let highIndex = activities.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(activities[middleIndex], activity) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function replaceSorted(activities, removedActivities, addedActivities) {
  if (removedActivities.length === 0 && addedActivities.length === 0) {
    return activities;
  }
  if (activities.length === 0) {
    return addedActivities.sort(compareNewestFirst);
  }
  const result = activities.slice();
  removedActivities.forEach(activity => result.splice(findSortedIndex(result, activity), 1));
  addedActivities.forEach(activity => result.splice(findSortedIndex(result, activity), 0, activity));
  return result;
}

function countUnsyncedWork(record) {
  const syncState = getSyncState(record);
  const countUploads = uploadState => record.uploads.filter(upload => upload.uploadState === uploadState).length;
  return {
    pendingChangeCount: Number(syncState === 'pending'),
    rejectedChangeCount: Number(syncState === 'rejected' || syncState === 'deleted_elsewhere'),
    pendingFileCount: countUploads('pending'),
    failedFileCount: countUploads('failed'),
  };
}

const isListed = activity => activity && activity.syncState !== 'deleted_elsewhere';
const isOrphaned = activity => activity?.syncState === 'deleted_elsewhere';

/** Keeps the sorted lists and the counts of unsynced work. A change visits only the records that it touches. */
export function createActivityIndex() {
  const activitiesById = new Map();
  const unsyncedRecordsById = new Map();
  const counts = {pendingChangeCount: 0, rejectedChangeCount: 0, pendingFileCount: 0, failedFileCount: 0};
  let activities = [];
  let orphanedActivities = [];

  function addToCounts(record, sign) {
    Object.entries(countUnsyncedWork(record)).forEach(([name, count]) => {
      counts[name] += sign * count;
    });
  }

  function trackUnsyncedWork(record) {
    if (unsyncedRecordsById.has(record.id)) {
      addToCounts(unsyncedRecordsById.get(record.id), -1);
    }
    if (getSyncState(record) === 'synced' && record.uploads.length === 0) {
      unsyncedRecordsById.delete(record.id);
    } else {
      unsyncedRecordsById.set(record.id, record);
      addToCounts(record, 1);
    }
  }

  function setRecords(records) {
    const removed = records.map(({id}) => activitiesById.get(id));
    const added = records.map(toLocalActivity);
    records.forEach((record, index) => {
      activitiesById.set(record.id, added[index]);
      trackUnsyncedWork(record);
    });
    activities = replaceSorted(activities, removed.filter(isListed), added.filter(isListed));
    orphanedActivities = replaceSorted(orphanedActivities, removed.filter(isOrphaned), added.filter(isOrphaned));
  }

  return {
    setRecords,
    getActivity: id => activitiesById.get(id),
    getActivities: () => activities,
    getOrphanedActivities: () => orphanedActivities,
    getCounts: () => counts,
    listUnsyncedRecords: () => [...unsyncedRecordsById.values()],
  };
}
