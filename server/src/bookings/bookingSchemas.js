import {z} from '@hono/zod-openapi';
import {BOOKING_STATUSES} from 'cpd-rules';
import {courseSchema} from '../courses/courseSchemas.js';
import {idSchema, timestampSchema} from '../http/schemas.js';

export const bookingSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    courseId: idSchema,
    status: z.enum(BOOKING_STATUSES),
    reportedAbsent: z.boolean(),
    createdAt: timestampSchema,
    course: courseSchema,
  })
  .openapi('Booking');

export const bookingListSchema = z.object({items: z.array(bookingSchema)});
