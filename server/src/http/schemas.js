import {z} from '@hono/zod-openapi';
import {isCalendarDate} from 'cpd-rules';

/** A UUID, in lower case as PostgreSQL returns it. */
export const idSchema = z.guid().toLowerCase().openapi({format: 'uuid'});

export const idParamsSchema = z.object({id: idSchema});

export const calendarDateSchema = z
  .string()
  .refine(isCalendarDate, {error: 'must be a calendar date in the format YYYY-MM-DD', abort: true})
  .openapi({format: 'date'});

export const timestampSchema = z.iso.datetime({offset: true});

export const errorSchema = z
  .object({
    error: z.string(),
    message: z.string().optional(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .openapi('Error');
