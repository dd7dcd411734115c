import {randomUUID} from 'node:crypto';
import {isVerifiedAfterEdit, LIMITS, VERIFIED_READ_ONLY_FIELDS} from 'cpd-rules';
import {findOrCreateCycle} from '../cycles/cycleService.js';
import {ApiError, createNotFoundError, createValidationError} from '../http/ApiError.js';
import {enqueueFileDeletionJob} from '../storage/fileDeletion.js';
import {runUserTransaction} from '../users/userTransaction.js';

const MANUAL_ACTIVITY_DEFAULTS = {
  providerName: '',
  providerId: null,
  courseId: null,
  learningOutcome: null,
  notes: null,
  source: 'manual',
  verified: false,
  scanCodeId: null,
  scanLat: null,
  scanLng: null,
};

async function rejectDeletedActivity({repositories}, userId, activityId) {
  if (await repositories.sync.findTombstone(userId, activityId)) {
    throw new ApiError(410, 'activity_deleted');
  }
}

/** Throws 410 for a deleted activity, and 404 for an id that the user never had. */
export async function getActivity(dependencies, userId, activityId) {
  const activity = await dependencies.repositories.activities.findActivity(userId, activityId);
  if (!activity) {
    await rejectDeletedActivity(dependencies, userId, activityId);
    throw createNotFoundError();
  }
  return activity;
}

/** Returns the server's time, or the next millisecond after the stored version when that is later. */
function getNextUpdatedAt(clock, storedActivity) {
  return new Date(Math.max(clock.now(), storedActivity ? storedActivity.updatedAt.getTime() + 1 : 0));
}

function clampUpdatedAt(clock, clientTimestamp, storedActivity) {
  const updatedAt = new Date(clientTimestamp);
  return updatedAt > clock.now() ? getNextUpdatedAt(clock, storedActivity) : updatedAt;
}

async function addDerivedFields(transaction, user, fields) {
  const cycle = await findOrCreateCycle(transaction, user, fields.endDate);
  const syncVersion = await transaction.repositories.sync.incrementSyncVersion(user.id);
  return {...fields, cycleId: cycle.id, syncVersion};
}

async function insertActivity(transaction, user, fields) {
  const {repositories, clock} = transaction;
  if ((await repositories.activities.countActivities(user.id)) >= LIMITS.activitiesPerUser) {
    const message = `a user can have at most ${LIMITS.activitiesPerUser} activities`;
    throw new ApiError(409, 'activity_limit_reached', {message});
  }
  const activity = {...MANUAL_ACTIVITY_DEFAULTS, ...fields, userId: user.id, createdAt: clock.now()};
  return repositories.activities.insertActivity(await addDerivedFields(transaction, user, activity));
}

async function updateActivity(transaction, user, activityId, changes) {
  const allChanges = await addDerivedFields(transaction, user, changes);
  return transaction.repositories.activities.updateActivity(user.id, activityId, allChanges);
}

/** Returns false when `mutationId` is a replay. */
async function recordMutation({repositories}, {userId, id}, mutationId) {
  return mutationId === undefined || repositories.activities.insertMutation({userId, activityId: id, mutationId});
}

function rejectReadOnlyChanges(storedActivity, fields) {
  const changedFields = VERIFIED_READ_ONLY_FIELDS.filter(
    field => field in fields && fields[field] !== storedActivity[field],
  );
  if (changedFields.length > 0) {
    const entries = changedFields.map(field => [field, `${field} is read-only while the activity is verified`]);
    throw createValidationError(Object.fromEntries(entries));
  }
}

/** Returns the version that is stored afterwards, which is `storedActivity` when the edit is older or a replay. */
async function applyEdit(transaction, user, storedActivity, {mutationId, ...fields}) {
  const updatedAt = clampUpdatedAt(transaction.clock, fields.updatedAt, storedActivity);
  const isFirstDelivery = await recordMutation(transaction, storedActivity, mutationId);
  if (!isFirstDelivery || updatedAt <= storedActivity.updatedAt) {
    return storedActivity;
  }
  const verified = isVerifiedAfterEdit(storedActivity, fields);
  if (verified) {
    rejectReadOnlyChanges(storedActivity, fields);
  }
  // A scanned activity stays linked to its course, or its code could be logged a second time.
  const scanFields = storedActivity.source === 'qr' && {courseId: storedActivity.courseId};
  return updateActivity(transaction, user, storedActivity.id, {...fields, ...scanFields, verified, updatedAt});
}

/** Creates a manual activity. When the user already has `id`, `input` is applied as an edit. */
export function createActivity(dependencies, userId, {id, ...input}) {
  return runUserTransaction(dependencies, userId, async (transaction, user) => {
    const storedActivity = await transaction.repositories.activities.findActivity(userId, id);
    if (storedActivity) {
      return applyEdit(transaction, user, storedActivity, input);
    }
    await rejectDeletedActivity(transaction, userId, id);
    const {mutationId, ...fields} = input;
    const updatedAt = clampUpdatedAt(transaction.clock, fields.updatedAt);
    const activity = await insertActivity(transaction, user, {...fields, id, updatedAt});
    await recordMutation(transaction, activity, mutationId);
    return activity;
  });
}

export function editActivity(dependencies, userId, activityId, input) {
  return runUserTransaction(dependencies, userId, async (transaction, user) =>
    applyEdit(transaction, user, await getActivity(transaction, userId, activityId), input),
  );
}

/**
 * Stores the activity of a verified scan. Call it inside `runUserTransaction`, with that callback's arguments.
 * @param {object} signedFields `title`, `providerName`, `providerId`, `courseId`, `type`, `category`, `startDate`,
 *   `endDate`, `hours`, `scanCodeId`, and optionally `scanLat` and `scanLng`.
 * @param {object} [replacedActivity] A stored activity to overwrite. It keeps its id, notes, outcome and evidence.
 */
export function saveVerifiedActivity(transaction, user, signedFields, replacedActivity) {
  const fields = {
    ...signedFields,
    // Edits arrive trimmed, and must equal these read-only fields.
    title: signedFields.title.trim(),
    providerName: signedFields.providerName.trim(),
    source: 'qr',
    verified: true,
    updatedAt: getNextUpdatedAt(transaction.clock, replacedActivity),
  };
  return replacedActivity
    ? updateActivity(transaction, user, replacedActivity.id, fields)
    : insertActivity(transaction, user, {id: randomUUID(), ...fields});
}

/** Replaces the activity with a tombstone. Deleting it again changes nothing. */
export function deleteActivity(dependencies, userId, activityId) {
  return runUserTransaction(dependencies, userId, async transaction => {
    const {repositories} = transaction;
    if (await repositories.sync.findTombstone(userId, activityId)) {
      return;
    }
    const {evidence} = await getActivity(transaction, userId, activityId);
    await repositories.activities.deleteActivity(userId, activityId);
    const syncVersion = await repositories.sync.incrementSyncVersion(userId);
    await repositories.sync.insertTombstone({id: activityId, userId, syncVersion});
    if (evidence.length > 0) {
      await enqueueFileDeletionJob(transaction);
    }
  });
}
