import pino from 'pino';

/** Omits an error's other properties: those of pg and nodemailer hold row values and email addresses. */
function serializeError(error) {
  return error && {code: error.code, stack: error.stack, cause: serializeError(error.cause)};
}

/** A synchronous write costs less than one that is handed to the thread pool, and a crash loses no line. */
export function createLogger(level, destination = pino.destination({sync: true})) {
  return pino({level, serializers: {err: serializeError}}, destination);
}
