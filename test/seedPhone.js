import {createActivityRecord, pickEditableFields} from '../js/sync/activityRecord';
import {DOCUMENT_KEYS} from '../js/sync/documentRecord';
import {getActivityKey, getEvidenceDirectory, getLocalValueKey, PULL_STATE_KEY} from '../js/sync/keys';
import {createEdit, createUpload} from '../js/sync/localChanges';
import {openLocalStore} from '../js/sync/localStore';
import {SESSION_KEY} from '../js/sync/session';
import {createTokens} from './fakeApi';

const isUploaded = ({uploadState}) => uploadState === 'uploaded';
const isSynced = ({syncState = 'synced'}) => syncState === 'synced';

/** The server has the synced activities, with their uploaded evidence. */
export function listServerActivities(activities) {
  return activities.filter(isSynced).map(activity => ({...activity, evidence: activity.evidence.filter(isUploaded)}));
}

function buildRecord(activity, userId, files) {
  const localPaths = {};
  for (const {id, fileName} of activity.evidence.filter(item => !isUploaded(item) || item.isDownloaded)) {
    localPaths[id] = `${getEvidenceDirectory(userId, id)}/original`;
    files.writeBytes(localPaths[id], `Content of ${fileName}`);
  }
  const {updatedAt, createdAt, syncState, syncError = {code: 'validation_failed', fields: null}} = activity;
  const edit = createEdit({fields: pickEditableFields(activity), updatedAt, createdAt});
  return {
    ...createActivityRecord(activity.id),
    server: listServerActivities([activity])[0] ?? null,
    edits: isSynced(activity) ? [] : [{...edit, error: syncState === 'rejected' ? syncError : null}],
    uploads: activity.evidence.filter(item => !isUploaded(item)).map(item => ({...createUpload(item), ...item})),
    localPaths,
    isOrphaned: syncState === 'deleted_elsewhere',
  };
}

/** Fills `services` as a phone that is signed in and has pulled everything that `api` holds. */
export async function seedPhone({services, api, activities = [], localValues = {}, hasPulled = true}) {
  const page = api.database.getSyncPage(0);
  const userId = page.user.id;
  const pulledValues = Object.fromEntries([
    ...DOCUMENT_KEYS.map(key => [key, {server: page[key], changes: {}, error: null}]),
    ...activities.map(activity => [getActivityKey(activity.id), buildRecord(activity, userId, services.files)]),
    [
      PULL_STATE_KEY,
      {cursor: page.cursor, epoch: page.epoch, isRecovering: false, lastSyncedAt: new Date().toISOString()},
    ],
  ]);
  const store = await openLocalStore(services.storage, userId);
  await store.update(() => ({
    ...(hasPulled ? pulledValues : {user: pulledValues.user}),
    ...Object.fromEntries(Object.entries(localValues).map(([name, value]) => [getLocalValueKey(name), value])),
  }));
  await services.keychain.setTokens(createTokens());
  await services.storage.setItem(SESSION_KEY, userId);
}
