/** The profile, the CV profile and the reminder settings are documents: `editTimes` dates each of their fields. */
import {z} from '@hono/zod-openapi';
import {timestampSchema} from '../http/schemas.js';

export function createEditTimesSchema(fieldNames) {
  return z
    .object(Object.fromEntries(fieldNames.map(name => [name, timestampSchema])))
    .partial()
    .describe('When the user last changed each field. A request has it only to resend what a restored server has lost');
}

/**
 * Returns the columns to write for a request, `editTimes` included. A resent field applies only when it is later than
 * the stored one. A new edit is dated after the stored one, even when this process's clock is behind.
 */
export function resolveDocumentEdit(storedDocument, {editTimes: resentTimes = {}, ...fields}, now) {
  const columns = {editTimes: {...storedDocument.editTimes}};
  for (const [name, value] of Object.entries(fields)) {
    const storedTime = name in columns.editTimes ? Date.parse(columns.editTimes[name]) : -Infinity;
    const editTime = name in resentTimes ? Date.parse(resentTimes[name]) : Math.max(now.getTime(), storedTime + 1);
    if (editTime > storedTime) {
      columns[name] = value;
      columns.editTimes[name] = new Date(editTime).toISOString();
    }
  }
  return columns;
}
