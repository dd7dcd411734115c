import {getSyncPage} from '../api/sync';
import {DOCUMENT_KEYS, getDocumentRecord, mergeServerDocument} from './documentRecord';
import {getActivityKey, PULL_STATE_KEY} from './keys';
import {mergeServerActivity, mergeTombstone, requeueLostChanges} from './serverChanges';

const INITIAL_PULL_STATE = {cursor: 0, epoch: null, isRecovering: false, lastSyncedAt: null};

const getPullState = store => store.get(PULL_STATE_KEY) ?? INITIAL_PULL_STATE;
const keyById = records => Object.fromEntries(records.map(record => [getActivityKey(record.id), record]));

function mapDocuments(store, keys, transform) {
  return Object.fromEntries(keys.map(key => [key, transform(key, getDocumentRecord(store, key))]));
}

function isServerRestored({cursor, epoch}, page) {
  return page.cursor < cursor || (epoch !== null && page.epoch !== epoch);
}

/** Restarts the pull from cursor 0, with every synced record marked as possibly missing on the server. */
function startRecovery(store, page) {
  const syncedRecords = store.listActivityRecords().filter(record => record.server && !record.isOrphaned);
  return {
    ...keyById(syncedRecords.map(record => ({...record, isUnconfirmed: true}))),
    ...mapDocuments(store, DOCUMENT_KEYS, (key, record) => ({...record, isUnconfirmed: true})),
    [PULL_STATE_KEY]: {...getPullState(store), cursor: 0, epoch: page.epoch, isRecovering: true},
  };
}

function finishRecovery(store) {
  const missingRecords = store.listActivityRecords().filter(record => record.isUnconfirmed);
  const missingDocumentKeys = DOCUMENT_KEYS.filter(key => getDocumentRecord(store, key).isUnconfirmed);
  return {
    ...keyById(missingRecords.map(record => requeueLostChanges(record, null))),
    ...mapDocuments(store, missingDocumentKeys, (key, record) => mergeServerDocument(key, record, null)),
    [PULL_STATE_KEY]: {...getPullState(store), isRecovering: false},
  };
}

/** The cursor is part of the same write as the page's records. */
function mergePage(store, page, now) {
  const state = getPullState(store);
  const knownDeletedIds = page.deletedActivityIds.filter(id => store.get(getActivityKey(id)));
  const changedDocumentKeys = DOCUMENT_KEYS.filter(key => page[key]);
  return {
    ...keyById(page.activities.map(activity => mergeServerActivity(store.getActivityRecord(activity.id), activity))),
    ...keyById(knownDeletedIds.map(id => mergeTombstone(store.getActivityRecord(id)))),
    ...mapDocuments(store, changedDocumentKeys, (key, record) => mergeServerDocument(key, record, page[key])),
    [PULL_STATE_KEY]: {
      ...state,
      cursor: page.cursor,
      epoch: page.epoch ?? null,
      lastSyncedAt: page.hasMore ? state.lastSyncedAt : new Date(now).toISOString(),
    },
  };
}

/** @returns {Promise<boolean>} Whether the store has caught up with the server. */
async function pullPage({store, client, getNow}) {
  // An upload or a scan can report a newer version of a record while the page is in flight.
  const overtakenKeys = [];
  const unsubscribe = store.subscribe(changes => {
    const serverChanges = changes.filter(({value, previousValue}) => value?.server !== previousValue?.server);
    overtakenKeys.push(...serverChanges.map(({key}) => key));
  });
  try {
    const page = await getSyncPage(client, getPullState(store).cursor);
    let isComplete = false;
    await store.update(() => {
      if (isServerRestored(getPullState(store), page)) {
        return startRecovery(store, page);
      }
      const newValues = mergePage(store, page, getNow());
      if (overtakenKeys.some(key => key in newValues)) {
        return {};
      }
      isComplete = !page.hasMore;
      return newValues;
    });
    return isComplete;
  } finally {
    unsubscribe();
  }
}

/** Merges every change after the stored cursor into the store. */
export async function pullChanges({store, client, getNow}) {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await pullPage({store, client, getNow});
  }
  if (getPullState(store).isRecovering) {
    await store.update(() => finishRecovery(store));
  }
}
