import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_STALL_TIMEOUT_MS = 45_000;

/** Runs `send(controller)`, whose controller aborts with any of `signals`, and maps its failure to an ApiError. */
async function runAbortable(signals, send) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const throwIfCancelled = () => {
    if (signals.some(signal => signal.aborted)) {
      throw new ApiError({code: 'cancelled'});
    }
  };
  throwIfCancelled();
  signals.forEach(signal => signal.addEventListener('abort', abort));
  try {
    return await send(controller);
  } catch (error) {
    throw new ApiError({code: 'network_error', message: error.message});
  } finally {
    signals.forEach(signal => signal.removeEventListener('abort', abort));
    // A response that arrives after an abort is discarded too.
    throwIfCancelled();
  }
}

/** An upload may take any time on a slow connection, so it times out only when its progress stops. */
async function sendUpload(httpClient, {onUploadProgress, ...config}, controller) {
  let stallTimer;
  let isSettled = false;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  };
  const handleProgress = event => {
    // axios throttles progress events, so the last one can follow the response.
    if (!isSettled) {
      restartStallTimer();
      onUploadProgress(event.progress ?? 0);
    }
  };
  restartStallTimer();
  try {
    return await httpClient.request({...config, timeout: 0, onUploadProgress: handleProgress});
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}

function getAuthorizationHeader(accessToken) {
  return accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
}

/** Sends single requests with a given access token. Every request is cancelled when `sessionSignal` aborts. */
export function createTransport({httpClient, files, sessionSignal}) {
  async function request({signal, headers, timeout = REQUEST_TIMEOUT_MS, ...options}, accessToken) {
    const response = await runAbortable([sessionSignal, signal].filter(Boolean), controller => {
      const config = {
        ...options,
        headers: {...headers, ...getAuthorizationHeader(accessToken)},
        signal: controller.signal,
        timeout,
        validateStatus: null,
      };
      return config.onUploadProgress ? sendUpload(httpClient, config, controller) : httpClient.request(config);
    });
    if (response.status >= 300) {
      throw ApiError.fromResponse(response);
    }
    return response.data;
  }

  async function download({url, params, path, onProgress = () => {}, signal}, accessToken) {
    const {status} = await runAbortable([sessionSignal, signal].filter(Boolean), controller =>
      files.download({
        url: httpClient.getUri({url, params}),
        headers: getAuthorizationHeader(accessToken),
        path,
        onProgress,
        signal: controller.signal,
      }),
    );
    if (status !== 200) {
      throw ApiError.fromResponse({status});
    }
  }

  return {request, download};
}
