/** @typedef {import('./schema').components['schemas']['Reminders']} Reminders */

/**
 * @param {Partial<Reminders>} changes
 * @returns {Promise<Reminders>}
 */
export function updateReminders(client, changes) {
  return client.request({method: 'put', url: '/reminders', data: changes});
}
