import {z} from '@hono/zod-openapi';
import {CATEGORIES, COURSE_MODES, COURSE_SEARCH_LENGTH} from 'cpd-rules';
import {calendarDateSchema, idSchema, timestampSchema} from '../http/schemas.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const CURSOR_PATTERN = /^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function encodeCursor(course) {
  return `${course.startsAt.getTime()}_${course.id}`;
}

function decodeCursor(cursor) {
  const [timestamp, id] = cursor.split('_');
  return {startsAt: new Date(Number(timestamp)), id};
}

/** An empty parameter, as in `?category=&mode=`, is the same as an absent one. */
function createFilterSchema(values) {
  return z
    .enum([...values, ''])
    .transform(value => value || undefined)
    .optional();
}

export const courseQuerySchema = z.object({
  category: createFilterSchema(CATEGORIES),
  mode: createFilterSchema(COURSE_MODES),
  search: z.string().max(COURSE_SEARCH_LENGTH).optional(),
  cursor: z.string().regex(CURSOR_PATTERN, 'must be the nextCursor of a page').transform(decodeCursor).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const courseSchema = z
  .object({
    id: idSchema,
    providerId: idSchema,
    provider: z.object({id: idSchema, name: z.string(), accreditationRef: z.string(), partnered: z.boolean()}),
    title: z.string(),
    description: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    timeZone: z.string().describe('IANA name'),
    startDate: calendarDateSchema.describe('In timeZone'),
    endDate: calendarDateSchema.describe('In timeZone'),
    startTime: z.string().describe('HH:mm in timeZone'),
    endTime: z.string().describe('HH:mm in timeZone'),
    zoneName: z.string().describe('Abbreviation of timeZone at startsAt, such as AEDT'),
    mode: z.enum(COURSE_MODES),
    venueText: z.string().nullable(),
    hours: z.number(),
    category: z.enum(CATEGORIES),
    capacity: z.int(),
    bookedCount: z.int(),
    priceText: z.string(),
    published: z.boolean(),
  })
  .openapi('Course');

export const coursePageSchema = z.object({items: z.array(courseSchema), nextCursor: z.string().nullable()});
