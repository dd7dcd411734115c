import {StorageUnavailableError} from '../storage/StorageUnavailableError.js';

const SYSTEM_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOSPC',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// The SQLSTATE classes are connection exception, transaction rollback, insufficient resources and operator intervention.
// 25006 is a write to a former primary after a failover, and 25P03 the timeout of an idle transaction.
const SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;
// pg gives these errors no code.
const MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Returns true when `error` comes from an outage of the database, file storage or disk, so a retry may succeed. */
export function isTransientError(error) {
  return (
    error instanceof StorageUnavailableError ||
    SYSTEM_ERROR_CODES.includes(error.code) ||
    SQLSTATE_PATTERN.test(error.code) ||
    MESSAGE_PATTERN.test(error.message)
  );
}
