/** @typedef {import('./schema').components['schemas']['Tokens']} Tokens */

/** With `isRecovery` the link also leads to the form for a new password, on whichever phone opens it. */
export function requestSignInLink(client, {email, isRecovery = false}) {
  const purpose = isRecovery ? 'reset_password' : 'sign_in';
  return client.request({method: 'post', url: '/auth/magic-link', data: {email, purpose}, isPublic: true});
}

/** Resolves to the link's `{purpose, email, userId, isAccountUnconfirmed}` without using the link. */
export function previewLink(client, token) {
  return client.request({method: 'post', url: '/auth/magic-link/preview', data: {token}, isPublic: true});
}

/**
 * Uses the link. With `isOwnerSignedIn` the request carries the bearer token, without which the server removes an
 * unconfirmed account's password and refuses a change of email.
 * @returns {Promise<Tokens>}
 */
export function verifyLink(client, token, {isOwnerSignedIn}) {
  return client.request({method: 'post', url: '/auth/magic-link/verify', data: {token}, isPublic: !isOwnerSignedIn});
}
