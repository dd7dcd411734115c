import pLimit from 'p-limit';
import {Tinypool} from 'tinypool';
import {detectMimeType} from './detectMimeType.js';
import {InvalidFileError} from './InvalidFileError.js';

const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 10_000;
const MAX_HEAP_MEGABYTES = 256;

/**
 * Files are parsed one at a time in a child process, so a decoder that crashes or exhausts its memory cannot stop the
 * server. The process starts on demand and exits when idle, which returns its memory to the system.
 */
export function createFileInspector({logger}) {
  const pool = new Tinypool({
    filename: new URL('./inspectionWorker.js', import.meta.url).href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    env: {},
  });
  pool.on('error', error => logger.warn({err: error}, 'idle file inspection process exited'));
  // Tasks queue here rather than in the pool, so that the timeout excludes the time spent queued.
  const limitConcurrency = pLimit(1);

  async function runTask(name, task, timeoutCode) {
    try {
      await limitConcurrency(() => pool.run(task, {name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS)}));
    } catch (error) {
      if (error.name === 'AbortError') {
        throw new InvalidFileError(timeoutCode, `file could not be parsed within ${TASK_TIMEOUT_MS} ms`);
      }
      // An error crosses the process boundary as a plain object.
      throw error.name === 'InvalidFileError' ? new InvalidFileError(error.code, error.message) : error;
    }
  }

  /**
   * Checks that the file at `filePath` is a readable PDF or image. Writes an image's JPEG preview beside it.
   * @returns {Promise<{mimeType: string, previewPath: string | null}>}
   * @throws {InvalidFileError}
   */
  return async function inspectFile(filePath) {
    const mimeType = await detectMimeType(filePath);
    if (mimeType === 'application/pdf') {
      await runTask('checkPdf', {filePath}, 'pdf_damaged');
      return {mimeType, previewPath: null};
    }
    const previewPath = `${filePath}-preview.jpg`;
    await runTask('writePreview', {filePath, mimeType, previewPath}, 'image_damaged');
    return {mimeType, previewPath};
  };
}
