import {resolveDocumentEdit} from '../sync/documentEdits.js';
import {runUserTransaction} from '../users/userTransaction.js';

const EMPTY_CV_PROFILE = {summary: '', qualifications: [], includedActivityIds: [], editTimes: {}};

/**
 * The stored selection is filtered on reading, not on writing: a phone may select an activity whose evidence is still
 * uploading, and that activity must appear once the upload completes.
 */
export async function omitUnqualifiedActivities({repositories}, cvProfile) {
  const qualifyingIds = new Set(await repositories.cv.listQualifyingActivityIds(cvProfile.userId));
  const includedActivityIds = [...new Set(cvProfile.includedActivityIds)].filter(id => qualifyingIds.has(id));
  return {...cvProfile, includedActivityIds};
}

export async function getCvProfile(dependencies, userId) {
  const cvProfile = await dependencies.repositories.cv.findCvProfile(userId);
  return cvProfile ? omitUnqualifiedActivities(dependencies, cvProfile) : EMPTY_CV_PROFILE;
}

export function updateCvProfile(dependencies, userId, changes) {
  return runUserTransaction(dependencies, userId, async transaction => {
    const {repositories, clock} = transaction;
    const storedProfile = (await repositories.cv.findCvProfile(userId)) ?? EMPTY_CV_PROFILE;
    const syncVersion = await repositories.sync.incrementSyncVersion(userId);
    const cvProfile = {
      ...storedProfile,
      ...resolveDocumentEdit(storedProfile, changes, clock.now()),
      userId,
      syncVersion,
    };
    await repositories.cv.upsertCvProfile(cvProfile);
    return omitUnqualifiedActivities(transaction, cvProfile);
  });
}
