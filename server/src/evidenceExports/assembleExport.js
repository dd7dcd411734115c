import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {MINUTE_MS} from '../clock.js';
import {createProcessPool} from '../files/processPool.js';
import {isMissingFileError} from '../storage/isMissingFileError.js';

/** Ahpra's portal takes files under 10 MB, which is read here in the stricter, decimal sense. */
export const MAX_PART_BYTES = 10_000_000;

const MAX_CONVERSION_ATTEMPTS = 2;
const PREPARATION_TIMEOUT_MS = 2 * MINUTE_MS;
const WRITING_TIMEOUT_MS = 30 * MINUTE_MS;

function listManifestFiles({activities}) {
  return activities.flatMap(({number, title, evidence}) =>
    evidence.map(({id, fileName, isUploaded}, index) => ({
      evidenceId: id,
      fileName,
      isUploaded,
      activityNumber: number,
      activityTitle: title,
      fileNumber: index + 1,
      activityFileCount: evidence.length,
    })),
  );
}

/** A HEIC takes about 10 bytes of memory per pixel to decode, so the JPEG that was made at its upload is used. */
function selectStoredFile({mimeType, fileKey, previewKey}) {
  return mimeType === 'image/heic' ? {fileKey: previewKey, mimeType: 'image/jpeg'} : {fileKey, mimeType};
}

/**
 * Writes the parts of `evidenceExport` into `directory`. All parsing runs in a child process, which `signal` ends.
 * A file that cannot be converted is omitted, but an outage of the storage, the database or the disk rejects.
 * @param {(processedFileCount: number) => void} options.onProgress
 * @returns {Promise<{parts: object[], omittedFiles: {evidenceId: string, reason: string}[]}>} See `writeParts`.
 */
export async function assembleExport({repositories, storage, logger}, evidenceExport, options) {
  const {directory, signal, onProgress, maxPartBytes = MAX_PART_BYTES} = options;
  const pool = createProcessPool(new URL('./assemblyWorker.js', import.meta.url), logger);
  const inputPath = path.join(directory, 'input');

  async function runTask(name, task, timeoutMs = PREPARATION_TIMEOUT_MS) {
    // Node 20 can garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    try {
      return await pool.run(task, {name, signal: AbortSignal.any([signal, timeoutController.signal])});
    } finally {
      clearTimeout(timer);
    }
  }

  async function downloadInput(fileKey) {
    const {stream} = await storage.openFile(fileKey);
    await pipeline(stream, createWriteStream(inputPath), {signal});
  }

  /** A failure is retried, since the file need not be the cause: a signal or a shortage of memory also ends the process. */
  async function convertInput(mimeType, outputPath, attemptNumber = 1) {
    try {
      return await runTask('prepareEvidence', {inputPath, mimeType, outputPath});
    } catch (error) {
      if (signal.aborted || error.syscall) {
        throw error;
      }
      logger.warn({err: error, exportId: evidenceExport.id}, 'evidence file could not be converted');
      const isFinal = error.name === 'AbortError' || attemptNumber === MAX_CONVERSION_ATTEMPTS;
      return isFinal ? {omissionReason: 'unreadable'} : convertInput(mimeType, outputPath, attemptNumber + 1);
    }
  }

  async function prepareFile({evidenceId, isUploaded}, outputPath) {
    const evidence = await repositories.evidence.findEvidence(evidenceExport.userId, evidenceId);
    if (!evidence) {
      return {omissionReason: isUploaded ? 'not_found' : 'not_uploaded'};
    }
    const {fileKey, mimeType} = selectStoredFile(evidence);
    try {
      await downloadInput(fileKey);
    } catch (error) {
      if (isMissingFileError(error)) {
        return {omissionReason: 'not_found'};
      }
      throw error;
    }
    return convertInput(mimeType, outputPath);
  }

  try {
    await downloadInput(evidenceExport.summaryKey);
    const summary = await runTask('prepareSummary', {inputPath, outputPath: path.join(directory, 'summary.pdf')});
    const files = [];
    for (const file of listManifestFiles(evidenceExport.manifest)) {
      signal.throwIfAborted();
      files.push({...file, ...(await prepareFile(file, path.join(directory, `evidence-${files.length}.pdf`)))});
      onProgress(files.length);
    }
    const {details} = evidenceExport.manifest;
    return {
      parts: await runTask('writeParts', {details, summary, files, directory, maxPartBytes}, WRITING_TIMEOUT_MS),
      omittedFiles: files
        .filter(file => file.omissionReason)
        .map(({evidenceId, omissionReason}) => ({evidenceId, reason: omissionReason})),
    };
  } finally {
    await pool.destroy();
  }
}
