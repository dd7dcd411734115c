import {ApiError} from '../api/ApiError';
import {uploadEvidence} from '../api/evidence';
import {listPendingRemovals} from './activityRecord';
import {updateUpload} from './localChanges';
import {createSerialQueue} from './serialQueue';
import {acknowledgeUpload, mergeTombstone} from './serverChanges';

export const MAX_UPLOAD_ATTEMPTS = 5;
const FIRST_BACKOFF_MS = 2000;
/** After a failure of the phone itself, such as a full disk, which cannot be recorded as an attempt. */
const LOCAL_FAILURE_BACKOFF_MS = 5 * 60_000;

/** An upload waits for its activity, and for removals that make room under the file limit. */
function listReadyUploads(record) {
  const isReady = record.server && !record.isOrphaned && listPendingRemovals(record).length === 0;
  return isReady ? record.uploads.filter(upload => upload.uploadState === 'pending') : [];
}

/**
 * Uploads pending evidence, one file at a time.
 * @param {() => boolean} options.isOnline
 * @param {() => Promise<void>} options.checkConnection Updates `isOnline` by contacting the server.
 * @param {() => void} options.onUploaded Called after each upload that the server accepted.
 */
export function createUploadQueue({store, view, client, files, isOnline, checkConnection, onUploaded, onError}) {
  const enqueue = createSerialQueue();
  const backoffTimers = new Map();
  let isStopped = false;
  let controller = new AbortController();

  const listUploads = () => view.listUnsyncedRecords().flatMap(listReadyUploads);
  const findNextUpload = () => !isStopped && isOnline() && listUploads().find(({id}) => !backoffTimers.has(id));

  function clearBackoffTimers() {
    backoffTimers.forEach(timer => clearTimeout(timer));
    backoffTimers.clear();
  }

  function startBackoff({id, attemptCount}, delayMs = FIRST_BACKOFF_MS * 2 ** attemptCount) {
    const resume = () => {
      backoffTimers.delete(id);
      drain();
    };
    if (!isStopped) {
      backoffTimers.set(id, setTimeout(resume, delayMs));
    }
  }

  function setUploadState({activityId, id}, changes) {
    return store.updateActivity(activityId, record => updateUpload(record, id, changes));
  }

  async function sendFile({activityId, id, fileName, mimeType}, path) {
    controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (!(id in store.getActivityRecord(activityId).localPaths)) {
        controller.abort();
      }
    });
    const onProgress = fraction => view.setUploadProgress(id, fraction);
    try {
      onProgress(0);
      const filePart = await files.getUploadPart({path, fileName, mimeType});
      const {signal} = controller;
      const evidence = await uploadEvidence(client, {activityId, id, fileName, filePart, onProgress, signal});
      await store.updateActivity(activityId, record => acknowledgeUpload(record, evidence));
    } finally {
      unsubscribe();
      onProgress(null);
    }
  }

  async function handleFailure(upload, error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'cancelled') {
      return undefined;
    }
    if (error.code === 'activity_deleted') {
      return store.updateActivity(upload.activityId, mergeTombstone);
    }
    // A 404 is not final: the outbox creates the activity again on a server that was restored without it.
    if (error.isRejection && error.status !== 404) {
      return setUploadState(upload, {uploadState: 'failed', errorCode: error.code});
    }
    if (error.code === 'network_error' || error.status === 404) {
      await checkConnection();
      if (!isOnline()) {
        return undefined;
      }
    }
    const attemptCount = upload.attemptCount + 1;
    if (attemptCount >= MAX_UPLOAD_ATTEMPTS) {
      return setUploadState(upload, {attemptCount, uploadState: 'failed', errorCode: 'upload_failed'});
    }
    await setUploadState(upload, {attemptCount});
    return startBackoff(upload);
  }

  async function attemptUpload(upload) {
    const path = store.getActivityRecord(upload.activityId).localPaths[upload.id];
    if (!(await files.exists(path))) {
      await setUploadState(upload, {uploadState: 'failed', errorCode: 'file_missing'});
      return;
    }
    await sendFile(upload, path).then(onUploaded, error => handleFailure(upload, error));
  }

  /** Attempts every upload that is not in backoff. Never rejects. */
  function drain() {
    return enqueue(async () => {
      for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
        try {
          await attemptUpload(upload);
        } catch (error) {
          onError(error);
          startBackoff(upload, LOCAL_FAILURE_BACKOFF_MS);
        }
      }
    });
  }

  return {
    drain,
    /** Cancels the upload in flight without counting it as an attempt. */
    interrupt: () => controller.abort(),
    /** Attempts every pending upload now, and resolves to whether none is left. */
    async flush() {
      clearBackoffTimers();
      await drain();
      return listUploads().length === 0;
    },
    stop() {
      isStopped = true;
      clearBackoffTimers();
    },
  };
}
