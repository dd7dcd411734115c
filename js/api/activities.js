/** @typedef {import('./schema').components['schemas']['Activity']} Activity */

/** @returns {Promise<Activity>} The stored version. An id that the user already has is updated. */
export function createActivity(client, id, mutation) {
  return client.request({method: 'post', url: '/activities', data: {id, ...mutation}});
}

/** @returns {Promise<Activity>} The stored version, which is another phone's when its `updatedAt` is later. */
export function updateActivity(client, id, mutation) {
  return client.request({method: 'put', url: `/activities/${id}`, data: mutation});
}

export function deleteActivity(client, id) {
  return client.request({method: 'delete', url: `/activities/${id}`});
}
