import {randomUUID} from 'node:crypto';
import {getCycleForDate} from 'cpd-rules';
import {addMilliseconds, HOUR_MS} from '../clock.js';
import {createNotFoundError} from '../http/ApiError.js';
import {discardFiles} from '../storage/fileDeletion.js';
import {runUserTransaction} from '../users/userTransaction.js';
import {ASSEMBLY_TASK, enqueueAssemblyJob, getLeaseExpiry} from './exportJob.js';
import {UNFINISHED_STATUSES} from './exportRepository.js';

/** With the interval of the deletion jobs, this stays well within the promised day. */
const EXPORT_LIFETIME_MS = 12 * HOUR_MS;

export async function getExport({repositories, clock}, userId, exportId) {
  const evidenceExport = await repositories.evidenceExports.findExport(userId);
  if (evidenceExport?.id !== exportId || evidenceExport.expiresAt <= clock.now()) {
    throw createNotFoundError();
  }
  return evidenceExport;
}

/** Also enqueues a job for an export whose process has died, since somebody is evidently waiting for it. */
export async function pollExport(dependencies, userId, exportId) {
  const evidenceExport = await getExport(dependencies, userId, exportId);
  if (
    UNFINISHED_STATUSES.includes(evidenceExport.status) &&
    evidenceExport.leaseExpiresAt <= dependencies.clock.now()
  ) {
    await enqueueAssemblyJob(dependencies, {jobKey: ASSEMBLY_TASK});
  }
  return evidenceExport;
}

/** Deletes the user's export, if any, with its files. A process that is assembling it stops at its next heartbeat. */
export async function deleteUserExport(dependencies, user) {
  const deletedExport = await dependencies.repositories.evidenceExports.deleteExport(user.id);
  if (deletedExport) {
    await discardFiles(dependencies, [
      deletedExport.summaryKey,
      ...deletedExport.result.parts.map(part => part.fileKey),
    ]);
  }
}

export function deleteExport(dependencies, userId, exportId) {
  return runUserTransaction(dependencies, userId, async (transaction, user) => {
    await getExport(transaction, userId, exportId);
    await deleteUserExport(transaction, user);
  });
}

/** Queues an export of the summary at `summaryPath`. It replaces the user's previous export, which bounds the storage. */
export async function createExport(dependencies, user, {id, manifest: {cycleStartDate, activities}}, summaryPath) {
  const {repositories, storage, clock} = dependencies;
  const details = {
    cycle: getCycleForDate(cycleStartDate, user.profession ?? undefined),
    practitioner: {fullName: user.fullName, registrationNo: user.registrationNo},
  };
  const evidenceExport = {
    id,
    userId: user.id,
    status: 'queued',
    manifest: {details, activities},
    summaryKey: `exports/${randomUUID()}`,
    fileCount: activities.reduce((total, activity) => total + activity.evidence.length, 0),
    processedFileCount: 0,
    result: {parts: [], omittedFiles: []},
    attemptCount: 0,
    leaseExpiresAt: getLeaseExpiry(dependencies),
    expiresAt: addMilliseconds(clock.now(), EXPORT_LIFETIME_MS),
  };
  await repositories.fileDeletions.insertFileDeletions([evidenceExport.summaryKey], evidenceExport.expiresAt);
  await storage.putFile(evidenceExport.summaryKey, summaryPath);
  await runUserTransaction(dependencies, user.id, async transaction => {
    await deleteUserExport(transaction, user);
    await transaction.repositories.evidenceExports.insertExport(evidenceExport);
    await enqueueAssemblyJob(transaction);
  });
  return evidenceExport;
}
