import uuid from 'react-native-uuid';
import {ApiError} from '../api/ApiError';
import {
  createEvidenceExport,
  deleteEvidenceExport,
  downloadEvidenceExportPart,
  getEvidenceExport,
} from '../api/evidenceExports';
import {ExportError} from '../reports/ExportError';
import {createSummaryPdf} from '../reports/summary/createSummaryPdf';
import {buildSummaryReport} from '../reports/summary/summaryReport';
import {buildManifest, describeProblems, listEvidencedActivities} from './manifest';

export const POLL_INTERVAL_MS = 700;
export const RETRY_DELAY_MS = 2000;
export const MAX_REQUEST_ATTEMPTS = 6;

function waitForDelay(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(finish, delayMs);
    function finish() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}

function throwIfCancelled({signal}) {
  if (signal.aborted) {
    throw new ApiError({code: 'cancelled'});
  }
}

/** A long export must survive a request that a server restart, a tunnel or a switch to another app interrupted. */
async function retryRequest({signal}, sendRequest) {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code === 'cancelled' || !error.isUnavailable || attemptNumber === MAX_REQUEST_ATTEMPTS) {
        throw error;
      }
      await waitForDelay(RETRY_DELAY_MS, signal);
    }
  }
}

/** An upload that fails does not stop the export, which then names that file. */
async function backUpLogbook(context) {
  const {logbook, onProgress} = context;
  const isSynced = await logbook.sync();
  throwIfCancelled(context);
  const {pendingFileCount} = logbook.getSyncStatus();
  if (isSynced && pendingFileCount > 0) {
    onProgress({phase: 'uploading', itemCount: pendingFileCount});
    await logbook.sync({includeUploads: true});
    throwIfCancelled(context);
  }
  if (!logbook.getSyncStatus().isOnline) {
    throw new ExportError('offline', 'the server is unreachable');
  }
  if (!isSynced) {
    throw new ExportError('server', 'the sync before the export failed');
  }
}

async function waitUntilAssembled(context, id) {
  const {client, signal, onProgress} = context;
  for (;;) {
    await waitForDelay(POLL_INTERVAL_MS, signal);
    const evidenceExport = await retryRequest(context, () => getEvidenceExport(client, {id, signal}));
    const {status, fileCount, processedFileCount} = evidenceExport;
    if (status === 'ready') {
      return evidenceExport;
    }
    if (status === 'failed') {
      throw new ExportError('server', 'the server reported status failed');
    }
    const runningPhase = processedFileCount < fileCount ? 'adding' : 'indexing';
    const phase = status === 'queued' ? 'queued' : runningPhase;
    onProgress({phase, completedCount: processedFileCount, itemCount: fileCount});
  }
}

async function downloadParts(context, {id, parts}) {
  const {client, outputDirectory, signal, onProgress} = context;
  const paths = parts.map(part => `${outputDirectory}/${part.fileName}`);
  for (const [index, path] of paths.entries()) {
    const reportProgress = itemFraction =>
      onProgress({phase: 'downloading', completedCount: index, itemFraction, itemCount: parts.length});
    reportProgress(0);
    await retryRequest(context, () =>
      downloadEvidenceExportPart(client, {id, partNumber: index + 1, path, signal, onProgress: reportProgress}),
    ).catch(error => {
      // The file service reports a full disk in the same way as a lost connection.
      throw error.code === 'network_error' ? new ExportError('phone', `part ${index + 1} was not saved`) : error;
    });
  }
  return paths;
}

async function runExportSteps(context) {
  const {services, client, logbook, cycle, today, outputDirectory, signal, onProgress} = context;
  await backUpLogbook(context);

  onProgress({phase: 'summarising'});
  const activities = logbook.getActivities();
  const report = buildSummaryReport({activities, cycle, user: logbook.getUser(), today});
  const evidencedActivities = listEvidencedActivities(report.rows, activities);
  const manifest = buildManifest(cycle, evidencedActivities);
  const {path} = await createSummaryPdf(services, report, outputDirectory);
  const filePart = await services.files.getUploadPart({path, fileName: 'summary.pdf', mimeType: 'application/pdf'});
  throwIfCancelled(context);

  const id = uuid.v4();
  try {
    const reportProgress = itemFraction => onProgress({phase: 'summarising', itemFraction});
    await retryRequest(context, () =>
      createEvidenceExport(client, {id, manifest, filePart, signal, onProgress: reportProgress}),
    );
    const evidenceExport = await waitUntilAssembled(context, id);
    const paths = await downloadParts(context, evidenceExport);
    return {paths, ...describeProblems(evidenceExport, evidencedActivities)};
  } finally {
    // This also stops the server's work after Cancel. If it fails, the export expires on the server.
    deleteEvidenceExport(client, id).catch(() => {});
  }
}

/**
 * Syncs, sends the summary, waits for the server and downloads the parts into `outputDirectory`. A failure of the
 * network or the server rejects with an `ExportError`.
 * @param {object} context `{services, client, logbook, cycle, today, outputDirectory, signal, onProgress}`.
 * @returns {Promise<{paths: string[], omittedFiles: object[], oversizedParts: object[]}>}
 */
export async function runEvidenceExport(context) {
  try {
    return await runExportSteps(context);
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof ExportError)) {
      throw error;
    }
    const isOffline = error.code === 'network_error' || !context.logbook.getSyncStatus().isOnline;
    throw new ExportError(isOffline ? 'offline' : (error.kind ?? 'server'), error.message);
  }
}
