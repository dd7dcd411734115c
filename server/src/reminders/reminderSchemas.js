import {z} from '@hono/zod-openapi';
import {REMINDER_KINDS, SHORTFALL_LEAD_DAY_OPTIONS} from 'cpd-rules';
import {idSchema, timestampSchema} from '../http/schemas.js';
import {createEditTimesSchema} from '../sync/documentEdits.js';

const MAX_REMINDER_COUNT = 200;
const MAX_KEY_LENGTH = 120;

const settingsSchema = z
  .object({
    shortfallEnabled: z.boolean(),
    shortfallLeadDays: z.array(z.literal(SHORTFALL_LEAD_DAY_OPTIONS)).max(SHORTFALL_LEAD_DAY_OPTIONS.length),
    cycleEndEnabled: z.boolean(),
    registrationRenewalEnabled: z.boolean(),
    courseStartEnabled: z.boolean(),
  })
  .openapi('ReminderSettings');

const editTimesSchema = createEditTimesSchema(['settings']);

const reminderShape = {
  key: z.string().min(1).max(MAX_KEY_LENGTH).describe("The client's stable name, such as shortfall:2028-11-30:90"),
  kind: z.enum(REMINDER_KINDS),
  fireAt: timestampSchema,
  sent: z.boolean(),
};

export const remindersSchema = z
  .object({
    settings: settingsSchema,
    editTimes: editTimesSchema,
    items: z.array(z.object({id: idSchema, ...reminderShape}).openapi('Reminder')),
  })
  .openapi('Reminders');

export const reminderChangesSchema = z
  .object({
    settings: settingsSchema,
    editTimes: editTimesSchema,
    items: z
      .array(z.object(reminderShape))
      .max(MAX_REMINDER_COUNT)
      .refine(items => new Set(items.map(item => item.key)).size === items.length, 'items must have distinct keys'),
  })
  .partial()
  .openapi('ReminderChanges');
