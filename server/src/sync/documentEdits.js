/** The profile, the CV profile and the reminder settings are documents: each user has one, dated by `editedAt`. */
import {isDeepStrictEqual} from 'node:util';
import {timestampSchema} from '../http/schemas.js';

export const editedAtSchema = timestampSchema.nullable().describe('When the user last changed these fields');

export const resentEditedAtSchema = timestampSchema.describe(
  'Only for resending a version that a restored server has lost. The fields are ignored unless it is the later version',
);

/**
 * Returns the columns to write for a request's fields: none when they change nothing or are an older version.
 * A new edit is dated after the stored version, even when this process's clock is behind.
 */
export function resolveDocumentEdit(storedDocument, {editedAt, ...fields}, now) {
  const storedTime = storedDocument.editedAt?.getTime() ?? -Infinity;
  if (editedAt) {
    return Date.parse(editedAt) > storedTime ? {...fields, editedAt: new Date(editedAt)} : {};
  }
  const isUnchanged = Object.entries(fields).every(([name, value]) => isDeepStrictEqual(value, storedDocument[name]));
  return isUnchanged ? {} : {...fields, editedAt: new Date(Math.max(now.getTime(), storedTime + 1))};
}
