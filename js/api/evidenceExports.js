/** @typedef {import('./schema').components['schemas']['EvidenceExport']} EvidenceExport */

/**
 * @param {object} options
 * @param {unknown} options.filePart The result of the file service's `getUploadPart`, for the summary PDF.
 * @returns {Promise<EvidenceExport>}
 */
export function createEvidenceExport(client, {id, manifest, filePart, onProgress, signal}) {
  const data = new FormData();
  data.append('id', id);
  data.append('manifest', JSON.stringify(manifest));
  data.append('file', filePart);
  return client.request({
    method: 'post',
    url: '/evidence-exports',
    headers: {'Content-Type': 'multipart/form-data'},
    data,
    onUploadProgress: onProgress,
    signal,
  });
}

/** @returns {Promise<EvidenceExport>} */
export function getEvidenceExport(client, {id, signal}) {
  return client.request({method: 'get', url: `/evidence-exports/${id}`, signal});
}

export function downloadEvidenceExportPart(client, {id, partNumber, ...options}) {
  return client.download({url: `/evidence-exports/${id}/parts/${partNumber}`, ...options});
}

export function deleteEvidenceExport(client, id) {
  return client.request({method: 'delete', url: `/evidence-exports/${id}`});
}
