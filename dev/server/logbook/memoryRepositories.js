import {randomUUID} from 'node:crypto';
import {deleteRows} from '../memory/store.js';

function getKey({userId, id}) {
  return `${userId}:${id}`;
}

/** A table whose primary key is `(userId, id)`. */
function openUserTable(store, name) {
  const table = store.getTable(name);
  const listRows = userId => [...table.values()].filter(row => row.userId === userId);
  return {
    listRows,
    findRow: (userId, id) => table.get(getKey({userId, id})),
    deleteRow: (userId, id) => table.delete(getKey({userId, id})),
    putRow: row => table.set(getKey(row), row).get(getKey(row)),
    listChangedRows: (userId, {afterVersion, limit}) =>
      listRows(userId)
        .filter(row => row.syncVersion > afterVersion)
        .sort((first, second) => first.syncVersion - second.syncVersion)
        .slice(0, limit),
  };
}

function createCycleRepository(store) {
  const cycles = openUserTable(store, 'cycles');
  return {
    listCycles: userId =>
      cycles.listRows(userId).sort((first, second) => second.startDate.localeCompare(first.startDate)),
    insertCycle: cycle => cycles.putRow({id: randomUUID(), ...cycle}),
  };
}

function createEvidenceRepository(store) {
  const evidence = openUserTable(store, 'evidence');
  return {
    findEvidence: evidence.findRow,
    sumEvidenceBytes: userId => evidence.listRows(userId).reduce((total, row) => total + row.sizeBytes, 0),
    insertEvidence: evidence.putRow,
    deleteEvidence(userId, id) {
      const {fileKey, previewKey} = evidence.findRow(userId, id);
      evidence.deleteRow(userId, id);
      createFileDeletionRepository(store).insertFileDeletions([fileKey, previewKey].filter(Boolean), new Date(0));
    },
  };
}

function createActivityRepository(store) {
  const activities = openUserTable(store, 'activities');
  const mutations = openUserTable(store, 'activityMutations');
  const getSortKey = ({endDate, id}) => endDate + id;

  function addEvidence(activity) {
    const rows = openUserTable(store, 'evidence').listRows(activity.userId);
    const evidence = rows.filter(row => row.activityId === activity.id).map(row => ({...row, uploadState: 'uploaded'}));
    return {...activity, evidence};
  }

  function findActivity(userId, id) {
    const activity = activities.findRow(userId, id);
    return activity && addEvidence(activity);
  }

  return {
    findActivity,
    listActivities: (userId, {cursor, limit}) =>
      activities
        .listRows(userId)
        .filter(row => !cursor || getSortKey(row) < getSortKey(cursor))
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))
        .slice(0, limit)
        .map(addEvidence),
    listActivitiesForCourse: (userId, {courseId, startDate, endDate}) =>
      activities
        .listRows(userId)
        .filter(row => row.courseId === courseId || (row.startDate <= endDate && row.endDate >= startDate))
        .map(addEvidence),
    listChangedActivities: (userId, query) => activities.listChangedRows(userId, query).map(addEvidence),
    countActivities: userId => activities.listRows(userId).length,
    insertActivity: activity => addEvidence(activities.putRow(activity)),
    updateActivity: (userId, id, changes) =>
      addEvidence(activities.putRow({...activities.findRow(userId, id), ...changes})),
    deleteActivity(userId, id) {
      findActivity(userId, id).evidence.forEach(row => createEvidenceRepository(store).deleteEvidence(userId, row.id));
      activities.deleteRow(userId, id);
    },
    insertMutation({userId, activityId, mutationId}) {
      const id = `${activityId}:${mutationId}`;
      const isNew = !mutations.findRow(userId, id);
      mutations.putRow({userId, id});
      return isNew;
    },
  };
}

function createFileDeletionRepository(store) {
  const deletions = store.getTable('fileDeletions');
  const insertFileDeletions = (fileKeys, deleteAfter) =>
    fileKeys.forEach(fileKey => deletions.set(fileKey, {fileKey, deleteAfter}));
  return {
    insertFileDeletions,
    rescheduleFileDeletions(fileKeys, deleteAfter) {
      const scheduledKeys = fileKeys.filter(fileKey => deletions.has(fileKey));
      insertFileDeletions(scheduledKeys, deleteAfter);
    },
    deleteFileDeletions: fileKeys => fileKeys.forEach(fileKey => deletions.delete(fileKey)),
    listDueFileKeys: (now, {afterFileKey, limit}) =>
      [...deletions.keys()]
        .filter(fileKey => fileKey > afterFileKey && deletions.get(fileKey).deleteAfter <= now)
        .sort()
        .slice(0, limit),
  };
}

function createSyncRepository(store) {
  const users = store.getTable('users');
  const tombstones = openUserTable(store, 'activityTombstones');
  const epoch = randomUUID();
  return {
    getEpoch: () => epoch,
    incrementSyncVersion(userId) {
      const syncVersion = users.get(userId).syncVersion + 1;
      users.set(userId, {...users.get(userId), syncVersion});
      return syncVersion;
    },
    findTombstone: tombstones.findRow,
    listTombstones: tombstones.listChangedRows,
    insertTombstone: tombstones.putRow,
  };
}

function createCvRepository(store) {
  const cvProfiles = store.getTable('cvProfiles');
  return {
    findCvProfile: userId => cvProfiles.get(userId),
    upsertCvProfile: cvProfile => cvProfiles.set(cvProfile.userId, cvProfile),
    listQualifyingActivityIds: userId =>
      createActivityRepository(store)
        .listActivities(userId, {limit: Infinity})
        .filter(activity => activity.verified || activity.evidence.length > 0)
        .map(activity => activity.id),
  };
}

function createReminderRepository(store) {
  const settings = store.getTable('reminderSettings');
  const reminders = openUserTable(store, 'reminders');
  return {
    findReminderSettings: userId => settings.get(userId),
    upsertReminderSettings: record => settings.set(record.userId, record),
    listReminders: reminders.listRows,
    replaceReminders(userId, rows) {
      deleteRows(store.getTable('reminders'), row => row.userId === userId);
      rows.forEach(reminders.putRow);
    },
  };
}

export function createMemoryRepositories(store) {
  return {
    activities: createActivityRepository(store),
    cv: createCvRepository(store),
    cycles: createCycleRepository(store),
    evidence: createEvidenceRepository(store),
    fileDeletions: createFileDeletionRepository(store),
    reminders: createReminderRepository(store),
    sync: createSyncRepository(store),
  };
}
