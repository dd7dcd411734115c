import {createValidationError} from './ApiError.js';

/** Hook for zod-openapi. Throws a 422 that holds the first issue of each field. */
export function rejectInvalidInput(result) {
  if (!result.success) {
    const entries = result.error.issues.map(issue => [issue.path.join('.') || 'body', issue.message]);
    throw createValidationError(Object.fromEntries(entries.reverse()));
  }
}

/** Throws a 422 when a string in `value` holds a NUL or a lone surrogate, neither of which PostgreSQL can store. */
export function rejectUnstorableText(value, path = []) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    const field = path.join('.');
    throw createValidationError({[field]: `${field} must not contain a NUL character or a lone surrogate`});
  }
  if (typeof value === 'object' && value !== null) {
    Object.entries(value).forEach(([key, child]) => rejectUnstorableText(child, [...path, key]));
  }
}
