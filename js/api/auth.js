/** @typedef {import('./schema').components['schemas']['Tokens']} Tokens */

/** @returns {Promise<Tokens>} */
export function signUp(client, {email, password}) {
  return client.request({method: 'post', url: '/auth/signup', data: {email, password}, isPublic: true});
}

/** @returns {Promise<Tokens>} */
export function logIn(client, {email, password}) {
  return client.request({method: 'post', url: '/auth/login', data: {email, password}, isPublic: true});
}

/** @returns {Promise<Tokens>} */
export function refreshTokens(client, refreshToken) {
  return client.request({method: 'post', url: '/auth/refresh', data: {refreshToken}, isPublic: true});
}

export function logOut(client, refreshToken) {
  return client.request({method: 'post', url: '/auth/logout', data: {refreshToken}, isPublic: true});
}
