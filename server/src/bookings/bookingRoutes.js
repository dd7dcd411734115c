import {idParamsSchema} from '../http/schemas.js';
import {bookingListSchema, bookingSchema} from './bookingSchemas.js';
import {bookCourse, cancelBooking, listBookings, reportAbsence} from './bookingService.js';

export function createBookingRoutes(dependencies) {
  return [
    {
      method: 'post',
      path: '/courses/{id}/bookings',
      operationId: 'createBooking',
      summary: 'Book a seat, or get the booking that the user already holds',
      params: idParamsSchema,
      response: bookingSchema,
      status: 201,
      errors: {404: ['not_found'], 409: ['full', 'course_started']},
      handler: ({user, params}) => bookCourse(dependencies, user.id, params.id),
    },
    {
      method: 'get',
      path: '/bookings',
      operationId: 'listBookings',
      summary: 'List the bookings of the user, each with its course',
      response: bookingListSchema,
      handler: async ({user}) => ({items: await listBookings(dependencies, user.id)}),
    },
    {
      method: 'delete',
      path: '/bookings/{id}',
      operationId: 'cancelBooking',
      summary: 'Cancel a booking before its course starts',
      params: idParamsSchema,
      errors: {404: ['not_found'], 409: ['course_started', 'booking_attended']},
      handler: ({user, params}) => cancelBooking(dependencies, user.id, params.id),
    },
    {
      method: 'put',
      path: '/bookings/{id}/absence',
      operationId: 'reportAbsence',
      summary: 'Record that the user did not attend a booked course',
      params: idParamsSchema,
      errors: {404: ['not_found'], 409: ['course_not_ended']},
      handler: ({user, params}) => reportAbsence(dependencies, user.id, params.id),
    },
  ];
}
