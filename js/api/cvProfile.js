/** @typedef {import('./schema').components['schemas']['CvProfile']} CvProfile */

/**
 * @param {Partial<CvProfile>} changes
 * @returns {Promise<CvProfile>}
 */
export function updateCvProfile(client, changes) {
  return client.request({method: 'put', url: '/cv-profile', data: changes});
}
