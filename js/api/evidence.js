/** @typedef {import('./schema').components['schemas']['Evidence']} Evidence */

/**
 * @param {object} options
 * @param {unknown} options.filePart The result of the file service's `getUploadPart`.
 * @returns {Promise<Evidence>}
 */
export function uploadEvidence(client, {activityId, id, fileName, filePart, onProgress, signal}) {
  const data = new FormData();
  data.append('id', id);
  data.append('fileName', fileName);
  data.append('file', filePart);
  return client.request({
    method: 'post',
    url: `/activities/${activityId}/evidence`,
    headers: {'Content-Type': 'multipart/form-data'},
    data,
    onUploadProgress: onProgress,
    signal,
  });
}

export function downloadEvidence(client, id, path) {
  return client.download({url: `/evidence/${id}`, path});
}

/** Downloads an upright JPEG of an image. */
export function downloadEvidencePreview(client, id, path) {
  return client.download({url: `/evidence/${id}/preview`, path});
}

export function deleteEvidence(client, id) {
  return client.request({method: 'delete', url: `/evidence/${id}`});
}
