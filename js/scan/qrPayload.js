import Joi from 'joi';

const payloadSchema = Joi.object({
  v: Joi.number(),
  code: Joi.string(),
  courseId: Joi.string(),
  hours: Joi.number(),
  category: Joi.string(),
  sig: Joi.string(),
}).prefs({presence: 'required', stripUnknown: true});

/**
 * Returns the attendance payload in the text of a QR code, or null for any other code, which is then never sent to
 * the server. Only the server can verify the values.
 */
export function parseQrPayload(text) {
  try {
    return Joi.attempt(JSON.parse(text.trim()), payloadSchema);
  } catch {
    return null;
  }
}
