import {ApiError} from './ApiError';
import {refreshTokens} from './auth';
import {createTransport} from './transport';

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/** A 401 for a wrong password, as when changing it, says nothing about the token. */
function isTokenRejected(error) {
  return error.status === 401 && error.code !== 'invalid_credentials';
}

/**
 * Creates the API client of one session.
 * @param {object} options
 * @param {{getTokens: Function, replaceTokens: Function}} options.tokenStore
 * @param {(reason: 'session_expired' | 'account_deleted') => void} [options.onSessionEnd] Called when the server
 *   rejects the session's current tokens. An unreachable or failing server never ends a session.
 */
export function createApiClient({httpClient, files, tokenStore, onSessionEnd = () => {}}) {
  const sessionController = new AbortController();
  const transport = createTransport({httpClient, files, sessionSignal: sessionController.signal});
  const client = {request, download, close: () => sessionController.abort()};
  const pendingRefreshes = new Map();

  async function getTokens() {
    if (sessionController.signal.aborted) {
      throw new ApiError({code: 'cancelled'});
    }
    const tokens = await tokenStore.getTokens();
    if (!tokens) {
      onSessionEnd('session_expired');
      throw new ApiError({code: 'invalid_token', status: 401});
    }
    return tokens;
  }

  async function isCurrent(tokens) {
    return (await getTokens()).accessToken === tokens.accessToken;
  }

  async function rotateTokens(rejectedTokens) {
    if (!(await isCurrent(rejectedTokens))) {
      return;
    }
    try {
      await tokenStore.replaceTokens(rejectedTokens, await refreshTokens(client, rejectedTokens.refreshToken));
    } catch (error) {
      if (error.status !== 401) {
        // Callers must not mistake a failed refresh for the answer to their own request.
        throw error.isRejection ? new ApiError({code: 'http_error', status: error.status}) : error;
      }
      if (await isCurrent(rejectedTokens)) {
        reportSessionEnd(error);
        throw error;
      }
    }
  }

  /** Requests that were rejected with the same token share one refresh. */
  function rotateTokensOnce(rejectedTokens) {
    const key = rejectedTokens.accessToken;
    if (!pendingRefreshes.has(key)) {
      pendingRefreshes.set(
        key,
        rotateTokens(rejectedTokens).finally(() => pendingRefreshes.delete(key)),
      );
    }
    return pendingRefreshes.get(key);
  }

  function reportSessionEnd(error) {
    if (error.code === 'account_deleted') {
      onSessionEnd('account_deleted');
    } else if (error.code === 'invalid_token') {
      onSessionEnd('session_expired');
    }
  }

  async function sendAuthorized(send) {
    const tokens = await getTokens();
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (error.code === 'account_deleted') {
        reportSessionEnd(error);
        throw error;
      }
      if (!isTokenRejected(error)) {
        throw error;
      }
    }
    await rotateTokensOnce(tokens);
    const refreshedTokens = await getTokens();
    try {
      return await send(refreshedTokens.accessToken);
    } catch (error) {
      if (isTokenRejected(error) && (await isCurrent(refreshedTokens))) {
        reportSessionEnd(error);
      }
      throw error;
    }
  }

  /**
   * Resolves to the response body, or rejects with an ApiError. `options` are axios's; with
   * `onUploadProgress(fraction)`, a stall timeout replaces `timeout`.
   */
  function request({isPublic = false, ...options}) {
    return isPublic
      ? transport.request(options)
      : sendAuthorized(accessToken => transport.request(options, accessToken));
  }

  /** Writes the response body of `url` to the file at `path`, or rejects with an ApiError. */
  function download(options) {
    return sendAuthorized(accessToken => transport.download(options, accessToken));
  }

  return client;
}
