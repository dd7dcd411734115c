const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EAI_AGAIN'];
// SQLSTATE classes: connection exception, insufficient resources, and server shutdown or restart.
const SQLSTATE_PATTERN = /^(08|53|57P)/;
// pg gives these errors no code.
const MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Returns true when `error` means that a backing service is unreachable, so the request may succeed later. */
export function isConnectionError(error) {
  return (
    SOCKET_ERROR_CODES.includes(error.code) || SQLSTATE_PATTERN.test(error.code) || MESSAGE_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error) {
  return error.code === '23505';
}
