/** A refusal that is answered as `{error: code, message?, fields?}`. */
export class ApiError extends Error {
  /** @param {{message?: string, fields?: Record<string, string>, headers?: Record<string, string>}} [details] */
  constructor(status, code, {message, fields, headers} = {}) {
    super(message ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.headers = headers;
    this.body = {error: code, message, fields};
  }
}

export function createNotFoundError() {
  return new ApiError(404, 'not_found');
}

/** @param {Record<string, string>} fields The message for each invalid field. */
export function createValidationError(fields) {
  return new ApiError(422, 'validation_failed', {fields});
}
