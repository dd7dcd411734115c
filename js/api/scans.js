/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ScanPreview'] | Schemas['AlreadyLogged']>} */
export function previewScan(client, payload) {
  return client.request({method: 'POST', url: '/scans/preview', data: payload});
}

/** @returns {Promise<Schemas['LoggedActivity'] | Schemas['AlreadyLogged']>} */
export function saveScan(client, payload, {position, replaceActivityId}) {
  return client.request({method: 'POST', url: '/scans', data: {...payload, ...position, replaceActivityId}});
}
