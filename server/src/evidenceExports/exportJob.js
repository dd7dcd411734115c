import {randomUUID} from 'node:crypto';
import {getYear} from 'cpd-rules';
import pLimit from 'p-limit';
import {addMilliseconds} from '../clock.js';
import {withTemporaryDirectory} from '../files/temporaryDirectory.js';
import {isTransientError} from '../http/isTransientError.js';
import {discardFiles} from '../storage/fileDeletion.js';
import {assembleExport} from './assembleExport.js';

export const ASSEMBLY_TASK = 'assembleEvidenceExport';
/** How long after its last heartbeat an export counts as abandoned. */
export const LEASE_DURATION_MS = 20_000;
export const MAX_ATTEMPT_COUNT = 3;

const HEARTBEAT_INTERVAL_MS = 500;

/** The job has no payload: it claims the oldest export that no process holds. */
export function enqueueAssemblyJob({repositories}, options) {
  return repositories.jobs.enqueueJob(ASSEMBLY_TASK, {}, {maxAttempts: 3, ...options});
}

export function getLeaseExpiry({clock}) {
  return addMilliseconds(clock.now(), LEASE_DURATION_MS);
}

/** Part numbers are padded, so that the names sort in order. A registration number is ASCII. */
function getPartFileName({cycle, practitioner}, partNumber, partCount) {
  const paddedNumber = String(partNumber).padStart(String(partCount).length, '0');
  const segments = [
    `CPD-evidence-${getYear(cycle.startDate)}-${getYear(cycle.endDate)}`,
    practitioner.registrationNo,
    partCount > 1 && `part-${paddedNumber}-of-${partCount}`,
  ];
  return `${segments.filter(Boolean).join('-')}.pdf`;
}

/** Renews the lease and records the progress. `signal` aborts when the export was deleted or claimed by another process. */
function startHeartbeat(dependencies, lease) {
  const controller = new AbortController();
  const limitConcurrency = pLimit(1);
  let processedFileCount = 0;

  async function renewLease() {
    try {
      const changes = {processedFileCount, leaseExpiresAt: getLeaseExpiry(dependencies)};
      if (!(await dependencies.repositories.evidenceExports.updateLeasedExport(lease, changes))) {
        controller.abort();
      }
    } catch (error) {
      dependencies.logger.warn({err: error, exportId: lease.id}, 'export lease could not be renewed');
    }
  }

  const timer = setInterval(
    () => limitConcurrency.activeCount === 0 && limitConcurrency(renewLease),
    HEARTBEAT_INTERVAL_MS,
  );
  return {
    signal: controller.signal,
    setProgress: fileCount => (processedFileCount = fileCount),
    stop: () => clearInterval(timer),
  };
}

/** The files are scheduled for deletion before they are stored, so they expire even if the process dies. */
async function storeResult(dependencies, evidenceExport, result, signal) {
  const {repositories, storage} = dependencies;
  const {manifest, expiresAt, fileCount} = evidenceExport;
  const parts = result.parts.map(({pageCount, sizeBytes, oversizedEvidenceId}, index) => ({
    fileKey: `exports/${randomUUID()}`,
    fileName: getPartFileName(manifest.details, index + 1, result.parts.length),
    pageCount,
    sizeBytes,
    oversizedEvidenceId,
  }));
  const fileKeys = parts.map(part => part.fileKey);
  await repositories.fileDeletions.insertFileDeletions(fileKeys, expiresAt);
  for (const [index, fileKey] of fileKeys.entries()) {
    if (!signal.aborted) {
      await storage.putFile(fileKey, result.parts[index].path);
    }
  }
  const changes = {status: 'ready', processedFileCount: fileCount, result: {...result, parts}};
  if (signal.aborted || !(await repositories.evidenceExports.updateLeasedExport(evidenceExport, changes))) {
    await discardFiles(dependencies, fileKeys);
  }
}

async function runExport(dependencies, evidenceExport, shutdownSignal) {
  const heartbeat = startHeartbeat(dependencies, evidenceExport);
  const signal = AbortSignal.any([heartbeat.signal, shutdownSignal].filter(Boolean));
  try {
    if (evidenceExport.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new Error(`export was abandoned ${MAX_ATTEMPT_COUNT} times`);
    }
    await withTemporaryDirectory(async directory => {
      const options = {directory, signal, onProgress: heartbeat.setProgress};
      await storeResult(
        dependencies,
        evidenceExport,
        await assembleExport(dependencies, evidenceExport, options),
        signal,
      );
    });
  } catch (error) {
    // After an outage or a shutdown the lease expires, and the export starts again.
    if (isTransientError(error)) {
      dependencies.logger.warn({err: error, exportId: evidenceExport.id}, 'export interrupted by an outage');
    } else if (!signal.aborted) {
      dependencies.logger.error({err: error, exportId: evidenceExport.id}, 'export failed');
      await dependencies.repositories.evidenceExports.updateLeasedExport(evidenceExport, {status: 'failed'});
    }
  } finally {
    heartbeat.stop();
  }
}

async function runNextExport(dependencies, shutdownSignal) {
  const lease = {leaseId: randomUUID(), leaseExpiresAt: getLeaseExpiry(dependencies)};
  const evidenceExport = await dependencies.repositories.evidenceExports.claimExport(dependencies.clock.now(), lease);
  if (evidenceExport) {
    await runExport(dependencies, evidenceExport, shutdownSignal);
    await enqueueAssemblyJob(dependencies);
  }
}

/**
 * Creates the task of one server process, which assembles one export at a time to bound its memory. At most one more job
 * waits, so exports never occupy every worker. A graphile-worker queue would allow one export for all processes.
 */
export function createAssemblyTask(dependencies) {
  const limitConcurrency = pLimit(1);
  return async (payload, {abortSignal}) => {
    if (limitConcurrency.pendingCount === 0) {
      await limitConcurrency(() => abortSignal?.aborted || runNextExport(dependencies, abortSignal));
    }
  };
}
