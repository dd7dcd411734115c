import {ApiError} from '../api/ApiError';
import {LogbookError} from './LogbookError';
import {createOutbox} from './outbox';
import {pullChanges} from './pull';
import {createSerialQueue} from './serialQueue';
import {createUploadQueue} from './uploadQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

async function resolveWithin(promise, timeoutMs, timeoutValue) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
  });
  const value = await Promise.race([promise, timeout]);
  clearTimeout(timer);
  return value;
}

/** Decides when to sync. Passes (flush the outbox, then pull) run one at a time; uploads run beside them. */
export function createSyncEngine({store, view, client, services, getNow}) {
  const outbox = createOutbox({store, view, client});
  const enqueue = createSerialQueue();
  let isConnected = true;
  let isReachable = true;
  let isStopped = false;
  let queuedPass = null;
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const isOnline = () => isConnected && isReachable;
  const uploadQueue = createUploadQueue({
    store,
    view,
    client,
    files: services.files,
    isOnline,
    checkConnection: requestPass,
    onUploaded: () => {
      requestPass();
    },
    onError: reportError,
  });

  function reportError(error) {
    if (!(error instanceof ApiError || error instanceof LogbookError)) {
      services.crashReporter.recordError(error);
    }
  }

  /** Repeats because a pull can queue changes, such as the delete of an activity whose create reply was lost. */
  async function exchangeChanges() {
    let errors;
    do {
      errors = await outbox.flush();
      await pullChanges({store, client, getNow});
    } while (errors.length === 0 && !outbox.isEmpty());
    return errors;
  }

  function scheduleRetry() {
    retryTimer = setTimeout(requestPass, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runPass() {
    queuedPass = null;
    clearTimeout(retryTimer);
    if (isStopped || !isConnected) {
      return false;
    }
    view.setNetworkState({isSyncing: true});
    const errors = await exchangeChanges().catch(error => [error]);
    errors.forEach(reportError);
    isReachable = !errors.some(error => error.code === 'network_error');
    view.setNetworkState({isSyncing: false, isOnline: isOnline()});
    if (errors.length === 0) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (!isStopped) {
      scheduleRetry();
    }
    uploadQueue.drain();
    return errors.length === 0;
  }

  /** Resolves to the success of a pass that starts after this call. Calls during one pass share the next. */
  function requestPass() {
    queuedPass ??= enqueue(runPass);
    return queuedPass;
  }

  async function syncAll(includeUploads) {
    const isSynced = await requestPass();
    return isSynced && includeUploads ? uploadQueue.flush() : isSynced;
  }

  const unsubscribe = services.connectivity.subscribe(hasConnection => {
    isConnected = hasConnection;
    isReachable = true;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    view.setNetworkState({isOnline: isOnline()});
    if (!hasConnection) {
      uploadQueue.interrupt();
    }
    requestPass();
  });

  return {
    /** Never rejects. Resolves to false on failure, or after `timeoutMs` while the sync continues. */
    sync({timeoutMs, includeUploads = false} = {}) {
      const result = syncAll(includeUploads);
      return timeoutMs === undefined ? result : resolveWithin(result, timeoutMs, false);
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(retryTimer);
      uploadQueue.stop();
    },
  };
}
