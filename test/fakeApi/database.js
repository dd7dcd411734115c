import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';

/** One user's data on the fake server. Changing it directly plays the part of another phone. */
export function createFakeDatabase({user, activities, cvProfile, reminders}) {
  const rowsById = new Map();
  const documents = {
    user,
    cvProfile: {summary: '', qualifications: [], includedActivityIds: [], ...cvProfile},
    reminders: {settings: DEFAULT_REMINDER_SETTINGS, items: [], ...reminders},
  };
  let documentVersions = {};
  let version = 1;
  let epoch = 'epoch-1';
  // Unlike `version`, this does not go back on a restore.
  let editCount = 0;

  function writeRow(id, activity) {
    version += 1;
    rowsById.set(id, {id, activity, version});
    return activity;
  }

  function updateDocument(name, {editTimes: resentTimes = {}, ...changes}) {
    version += 1;
    documentVersions[name] = version;
    const editTime = new Date(++editCount).toISOString();
    const newTimes = Object.fromEntries(Object.keys(changes).map(field => [field, resentTimes[field] ?? editTime]));
    documents[name] = {...documents[name], ...changes, editTimes: {...documents[name].editTimes, ...newTimes}};
    return documents[name];
  }

  function getSyncPage(cursor) {
    const rows = [...rowsById.values()].filter(row => row.version > cursor);
    const getChangedDocument = name => ((documentVersions[name] ?? 1) > cursor ? documents[name] : null);
    return {
      cursor: version,
      epoch,
      hasMore: false,
      user: documents.user,
      activities: rows.map(row => row.activity).filter(Boolean),
      deletedActivityIds: rows.filter(row => !row.activity).map(row => row.id),
      cvProfile: getChangedDocument('cvProfile'),
      reminders: getChangedDocument('reminders'),
    };
  }

  activities.forEach(activity => writeRow(activity.id, activity));

  return {
    getSyncPage,
    getDocument: name => documents[name],
    updateDocument,
    /** Returns null for a tombstone, and undefined for an unknown id. */
    getActivity: id => rowsById.get(id)?.activity,
    listActivities: () => getSyncPage(0).activities,
    putActivity: activity => writeRow(activity.id, activity),
    deleteActivity: id => writeRow(id, null),
    /** Returns a function that restores the database to its present state. */
    createBackup() {
      const backup = {
        rows: [...rowsById.values()],
        documents: {...documents},
        documentVersions: {...documentVersions},
        version,
      };
      return () => {
        rowsById.clear();
        backup.rows.forEach(row => rowsById.set(row.id, row));
        Object.assign(documents, backup.documents);
        documentVersions = {...backup.documentVersions};
        version = backup.version;
        epoch = `${epoch}-restored`;
      };
    },
  };
}
