import {z} from '@hono/zod-openapi';
import {CATEGORIES, LIMITS} from 'cpd-rules';
import {activitySchema} from '../activities/activitySchemas.js';
import {idSchema} from '../http/schemas.js';

/** The request's schema checks only types, so that a code with an altered value answers `not_recognised`. */
export const qrPayloadSchema = z
  .object({
    v: z.number(),
    code: z.string(),
    courseId: z.string(),
    hours: z.number(),
    category: z.string(),
    sig: z.string(),
  })
  .openapi('QrPayload');

/** The values of a version 1 payload. The signature covers two decimals of `hours`, so the step is checked exactly. */
export const recognisedPayloadSchema = z.object({
  v: z.literal(1),
  code: z.string().regex(/^[\w.-]{1,64}$/),
  courseId: z.guid(),
  hours: z.number().refine(hours => Number.isInteger(hours / LIMITS.hoursStep)),
  category: z.enum(CATEGORIES),
  sig: z.hash('sha256'),
});

export const scanRequestSchema = z.object({
  ...qrPayloadSchema.shape,
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  replaceActivityId: idSchema.nullish().describe('The id of the manualActivity of the preview'),
});

const alreadyLoggedSchema = z
  .object({status: z.literal('already_logged'), activityId: idSchema})
  .openapi('AlreadyLogged');

const {id, title, providerName, type, category, startDate, endDate, hours} = activitySchema.shape;

const scanPreviewSchema = z
  .object({
    status: z.literal('valid'),
    title,
    providerName,
    type,
    category,
    startDate,
    endDate,
    hours,
    manualActivity: z.object({id, title, hours}).nullable(),
  })
  .openapi('ScanPreview');

const loggedActivitySchema = z.object({status: z.literal('logged'), ...activitySchema.shape}).openapi('LoggedActivity');

export const previewResponseSchema = z.discriminatedUnion('status', [scanPreviewSchema, alreadyLoggedSchema]);
export const scanResponseSchema = z.discriminatedUnion('status', [loggedActivitySchema, alreadyLoggedSchema]);
