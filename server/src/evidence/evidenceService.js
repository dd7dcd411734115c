import {randomUUID} from 'node:crypto';
import {LIMITS} from 'cpd-rules';
import {getActivity} from '../activities/activityService.js';
import {addMilliseconds, HOUR_MS} from '../clock.js';
import {ApiError, createNotFoundError, createValidationError} from '../http/ApiError.js';
import {discardFiles, enqueueFileDeletionJob} from '../storage/fileDeletion.js';
import {runUserTransaction} from '../users/userTransaction.js';
import {normalizeFileName} from './fileName.js';

/** How long a stored file may exist without an evidence row. It far exceeds the storage and database timeouts. */
const UNREFERENCED_FILE_LIFETIME_MS = HOUR_MS;

export async function getEvidence({repositories}, userId, evidenceId) {
  const evidence = await repositories.evidence.findEvidence(userId, evidenceId);
  if (!evidence) {
    throw createNotFoundError();
  }
  return evidence;
}

/** Makes other phones pull the activity. Its `updatedAt` stays, so that their pending edits still apply. */
async function incrementActivityVersion({repositories}, {userId, activityId}) {
  const syncVersion = await repositories.sync.incrementSyncVersion(userId);
  await repositories.activities.updateActivity(userId, activityId, {syncVersion});
}

/** Returns the stored evidence when `upload` is a repeat, undefined when it can be added, and otherwise throws. */
async function checkUpload(dependencies, {id, userId, activityId, sizeBytes}) {
  const {repositories} = dependencies;
  const activity = await getActivity(dependencies, userId, activityId);
  const storedEvidence = await repositories.evidence.findEvidence(userId, id);
  if (storedEvidence && storedEvidence.activityId !== activityId) {
    throw createValidationError({id: `id ${id} belongs to evidence of activity ${storedEvidence.activityId}`});
  }
  if (storedEvidence) {
    return storedEvidence;
  }
  if (activity.evidence.length >= LIMITS.evidenceFilesPerActivity) {
    const message = `an activity can have at most ${LIMITS.evidenceFilesPerActivity} evidence files`;
    throw new ApiError(409, 'evidence_limit_reached', {message});
  }
  if ((await repositories.evidence.sumEvidenceBytes(userId)) + sizeBytes > LIMITS.evidenceBytesPerUser) {
    const message = `a user can store at most ${LIMITS.evidenceBytesPerUser} bytes of evidence`;
    throw new ApiError(409, 'storage_quota_exceeded', {message});
  }
  return undefined;
}

function listFileKeys({fileKey, previewKey}) {
  return previewKey ? [fileKey, previewKey] : [fileKey];
}

/** The files are scheduled for deletion first, so that they are removed if the process dies before the row commits. */
async function storeFiles({repositories, storage, clock}, evidence, {filePath, previewPath}) {
  const deleteAfter = addMilliseconds(clock.now(), UNREFERENCED_FILE_LIFETIME_MS);
  await repositories.fileDeletions.insertFileDeletions(listFileKeys(evidence), deleteAfter);
  await storage.putFile(evidence.fileKey, filePath);
  if (previewPath) {
    await storage.putFile(evidence.previewKey, previewPath);
  }
}

/** Repeats the checks under the user's lock, which makes the limits exact for concurrent uploads. */
function commitEvidence(dependencies, evidence) {
  return runUserTransaction(dependencies, evidence.userId, async transaction => {
    const storedEvidence = await checkUpload(transaction, evidence);
    if (storedEvidence) {
      await discardFiles(transaction, listFileKeys(evidence));
      return storedEvidence;
    }
    await transaction.repositories.evidence.insertEvidence(evidence);
    await transaction.repositories.fileDeletions.deleteFileDeletions(listFileKeys(evidence));
    await incrementActivityVersion(transaction, evidence);
    return evidence;
  });
}

/**
 * Attaches the file at `filePath` to an activity. A repeated `id` returns the evidence that is already stored.
 * @param {object} dependencies Includes `inspectFile`; see `createFileInspector`.
 * @param {{id: string, userId: string, activityId: string, fileName: string, sizeBytes: number}} upload
 */
export async function addEvidence(dependencies, upload, filePath) {
  const storedEvidence = await checkUpload(dependencies, upload);
  if (storedEvidence) {
    return storedEvidence;
  }
  const {mimeType, previewPath} = await dependencies.inspectFile(filePath);
  const fileId = randomUUID();
  const evidence = {
    ...upload,
    fileName: normalizeFileName(upload.fileName, mimeType),
    mimeType,
    fileKey: `evidence/${fileId}`,
    previewKey: previewPath && `previews/${fileId}`,
    createdAt: dependencies.clock.now(),
  };
  await storeFiles(dependencies, evidence, {filePath, previewPath});
  try {
    return await commitEvidence(dependencies, evidence);
  } catch (error) {
    if (error instanceof ApiError) {
      await discardFiles(dependencies, listFileKeys(evidence));
    }
    throw error;
  }
}

export function deleteEvidence(dependencies, userId, evidenceId) {
  return runUserTransaction(dependencies, userId, async transaction => {
    const evidence = await getEvidence(transaction, userId, evidenceId);
    await transaction.repositories.evidence.deleteEvidence(userId, evidenceId);
    await incrementActivityVersion(transaction, evidence);
    await enqueueFileDeletionJob(transaction);
  });
}
