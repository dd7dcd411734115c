/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export function changeEmail(client, {email, currentPassword}) {
  return client.request({method: 'put', url: '/me/email', data: {email, currentPassword}});
}

export function resendEmailConfirmation(client) {
  return client.request({method: 'post', url: '/me/email-confirmation'});
}

/** @returns {Promise<User>} */
export function changePassword(client, {newPassword, currentPassword}) {
  return client.request({method: 'put', url: '/me/password', data: {newPassword, currentPassword}});
}

export function deleteAccount(client) {
  return client.request({method: 'delete', url: '/me'});
}
