import pLimit from 'p-limit';
import {detectMimeType} from './detectMimeType.js';
import {InvalidFileError} from './InvalidFileError.js';
import {createProcessPool} from './processPool.js';

const TASK_TIMEOUT_MS = 60_000;

/** Files are parsed one at a time, in a child process. */
export function createFileInspector({logger}) {
  const pool = createProcessPool(new URL('./inspectionWorker.js', import.meta.url), logger);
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
