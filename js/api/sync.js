/** @typedef {import('./schema').components['schemas']['SyncPage']} SyncPage */

/** A page can hold hundreds of activities, which a slow connection needs longer for. */
const SYNC_PAGE_TIMEOUT_MS = 30_000;

/** @returns {Promise<SyncPage>} The next page of changes after `cursor`. */
export function getSyncPage(client, cursor) {
  return client.request({method: 'get', url: '/sync', params: {cursor}, timeout: SYNC_PAGE_TIMEOUT_MS});
}
