import {omitUnqualifiedActivities} from '../cv/cvService.js';
import {getReminders} from '../reminders/reminderService.js';

export const SYNC_PAGE_SIZE = 200;

const NO_CHANGES = {activities: [], deletedActivityIds: [], cvProfile: null, reminders: null};

/** A change to an included activity can add it to or drop it from the answer, so that also counts as a change. */
async function getChangedCvProfile(dependencies, userId, isInPage, changedIds) {
  const cvProfile = await dependencies.repositories.cv.findCvProfile(userId);
  const hasChanged = cvProfile && (isInPage(cvProfile) || cvProfile.includedActivityIds.some(id => changedIds.has(id)));
  return hasChanged ? omitUnqualifiedActivities(dependencies, cvProfile) : null;
}

/**
 * Returns the changes whose version is above `afterVersion`. A page never passes `user.syncVersion`, which was read
 * first: every version up to it has committed, and a row that changes meanwhile moves past it, into the next page.
 */
async function readPage(dependencies, user, afterVersion) {
  const {repositories} = dependencies;
  const query = {afterVersion, limit: SYNC_PAGE_SIZE};
  const activities = await repositories.activities.listChangedActivities(user.id, query);
  const tombstones = await repositories.sync.listTombstones(user.id, query);
  const versions = [...activities, ...tombstones].map(row => row.syncVersion).sort((first, second) => first - second);
  const cursor = Math.min(versions[SYNC_PAGE_SIZE - 1] ?? Infinity, user.syncVersion);

  const isInPage = ({syncVersion}) => syncVersion > afterVersion && syncVersion <= cursor;
  const changedIds = new Set([...activities, ...tombstones].filter(isInPage).map(row => row.id));
  const reminders = await getReminders(dependencies, user.id);
  return {
    cursor,
    hasMore: cursor < Math.max(user.syncVersion, ...versions),
    activities: activities.filter(isInPage),
    deletedActivityIds: tombstones.filter(isInPage).map(tombstone => tombstone.id),
    cvProfile: await getChangedCvProfile(dependencies, user.id, isInPage, changedIds),
    reminders: isInPage(reminders) ? reminders : null,
  };
}

/** `user` is the row that authentication read, so a pull with nothing changed reads no activity. */
export function pullChanges(dependencies, user, cursor) {
  if (cursor === user.syncVersion) {
    return {cursor, hasMore: false, ...NO_CHANGES};
  }
  // A cursor is ahead of the server only after the database is restored from a backup. That client pulls everything.
  return readPage(dependencies, user, cursor > user.syncVersion ? 0 : cursor);
}
