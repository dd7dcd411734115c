import {z} from '@hono/zod-openapi';
import {ACTIVITY_SOURCES, ACTIVITY_TYPES, CATEGORIES, getLatestLocalDate, LIMITS, validateActivity} from 'cpd-rules';
import {evidenceSchema} from '../evidence/evidenceSchemas.js';
import {calendarDateSchema, idSchema, timestampSchema} from '../http/schemas.js';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;
const MAX_MUTATION_ID_LENGTH = 64;

export const activitySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    cycleId: idSchema,
    title: z.string(),
    providerName: z.string(),
    providerId: idSchema.nullable(),
    courseId: idSchema.nullable(),
    type: z.enum(ACTIVITY_TYPES),
    category: z.enum(CATEGORIES),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    hours: z.number(),
    learningOutcome: z.string().nullable(),
    notes: z.string().nullable(),
    source: z.enum(ACTIVITY_SOURCES),
    verified: z.boolean(),
    scanCodeId: z.string().nullable(),
    scanLat: z.number().nullable(),
    scanLng: z.number().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    evidence: z.array(evidenceSchema),
  })
  .openapi('Activity');

export const activityPageSchema = z.object({items: z.array(activitySchema), nextCursor: z.string().nullable()});

export function formatListCursor({endDate, id}) {
  return `${endDate}_${id}`;
}

const listCursorSchema = z
  .string()
  .transform(cursor => ({endDate: cursor.slice(0, 10), id: cursor.slice(11)}))
  .refine(
    ({endDate, id}) => calendarDateSchema.safeParse(endDate).success && idSchema.safeParse(id).success,
    'cursor must be the nextCursor of an earlier page',
  );

export const activityListQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: listCursorSchema.optional(),
});

const inputShape = {
  title: z.string().trim().min(1).max(LIMITS.titleLength),
  providerName: z.string().trim().max(LIMITS.providerNameLength).optional(),
  type: z.enum(ACTIVITY_TYPES),
  category: z.enum(CATEGORIES),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  hours: z.number(),
  learningOutcome: z.string().max(LIMITS.longTextLength).nullish(),
  notes: z.string().max(LIMITS.longTextLength).nullish(),
  courseId: idSchema.nullish(),
  updatedAt: timestampSchema,
  mutationId: z.string().min(1).max(MAX_MUTATION_ID_LENGTH).optional(),
};

/** The schemas omit `source`, `verified` and the scan fields, so zod strips them from a client's input. */
export function createActivityInputSchemas(clock) {
  function addRuleIssues(activity, context) {
    for (const {field, message} of validateActivity(activity, getLatestLocalDate(clock.now()))) {
      context.addIssue({code: 'custom', path: [field], message});
    }
  }

  return {
    newActivitySchema: z
      .object({id: idSchema, ...inputShape})
      .superRefine(addRuleIssues)
      .openapi('NewActivity'),
    activityEditSchema: z.object(inputShape).superRefine(addRuleIssues).openapi('ActivityEdit'),
  };
}
