/** @typedef {import('./schema').components['schemas']['Booking']} Booking */

/** @returns {Promise<{items: Booking[]}>} */
export function listBookings(client, signal) {
  return client.request({method: 'GET', url: '/bookings', signal});
}

/** @returns {Promise<Booking>} */
export function createBooking(client, courseId) {
  return client.request({method: 'POST', url: `/courses/${courseId}/bookings`});
}

export function cancelBooking(client, bookingId) {
  return client.request({method: 'DELETE', url: `/bookings/${bookingId}`});
}

export function reportAbsence(client, bookingId) {
  return client.request({method: 'PUT', url: `/bookings/${bookingId}/absence`});
}
