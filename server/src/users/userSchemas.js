import {z} from '@hono/zod-openapi';
import {DIVISIONS, LIMITS, normalizeRegistrationNo, PROFESSIONS, REGISTRATION_NO_PATTERN} from 'cpd-rules';
import {calendarDateSchema, idSchema, timestampSchema} from '../http/schemas.js';
import {createEditTimesSchema} from '../sync/documentEdits.js';

const profileShape = {
  fullName: z.string().trim().min(1).max(LIMITS.fullNameLength),
  profession: z.enum(PROFESSIONS),
  division: z.enum(DIVISIONS),
  registrationNo: z
    .string()
    .overwrite(normalizeRegistrationNo)
    .refine(text => REGISTRATION_NO_PATTERN.test(text), 'must be three letters followed by ten digits'),
  registrationExpiry: calendarDateSchema,
  firstRegistrationDate: calendarDateSchema.nullable(),
};
const editTimesSchema = createEditTimesSchema(Object.keys(profileShape));

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    emailConfirmed: z.boolean(),
    pendingEmail: z.string().nullable(),
    hasPassword: z.boolean(),
    fullName: z.string().nullable(),
    profession: z.enum(PROFESSIONS).nullable(),
    division: z.enum(DIVISIONS).nullable(),
    registrationNo: z.string().nullable(),
    registrationExpiry: calendarDateSchema.nullable(),
    firstRegistrationDate: calendarDateSchema.nullable(),
    createdAt: timestampSchema,
    editTimes: editTimesSchema,
  })
  .openapi('User');

/** Adds the derived fields of `userSchema` to a row of `users`. */
export function toUserResponse(user) {
  return {...user, hasPassword: user.passwordHash !== null};
}

export const profileChangesSchema = z
  .object({...profileShape, editTimes: editTimesSchema})
  .partial()
  .openapi('ProfileChanges');
