import pino from 'pino';

/** Omits an error's other properties: those of pg and nodemailer hold row values and email addresses. */
function serializeError(error) {
  return error && {code: error.code, stack: error.stack, cause: serializeError(error.cause)};
}

export function createLogger(level, destination) {
  return pino({level, serializers: {err: serializeError}}, destination);
}
