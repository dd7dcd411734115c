/** @typedef {import('./schema').components['schemas']['Course']} Course */

/** @returns {Promise<{items: Course[], nextCursor: string | null}>} */
export function listCourses(client, {category, mode, search, cursor}, signal) {
  return client.request({method: 'GET', url: '/courses', params: {category, mode, search, cursor}, signal});
}

/** @returns {Promise<Course>} */
export function getCourse(client, courseId, signal) {
  return client.request({method: 'GET', url: `/courses/${encodeURIComponent(courseId)}`, signal});
}
