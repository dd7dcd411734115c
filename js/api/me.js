/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export function getUser(client) {
  return client.request({method: 'get', url: '/me'});
}

/**
 * @param {Partial<User>} changes Any subset of the profile fields.
 * @returns {Promise<User>}
 */
export function updateUser(client, changes) {
  return client.request({method: 'put', url: '/me', data: changes});
}
