const TRANSIENT_STATUSES = [401, 408, 429];
const UNAVAILABLE_STATUSES = [401, 429, 502, 503, 504];

/**
 * A failed request. `code` is the API's error code, or one of the client's own: `network_error` (unreachable or timed
 * out), `cancelled` (aborted, or the session ended) and `http_error` (an error status without the API's JSON body).
 */
export class ApiError extends Error {
  constructor({code, status = null, fields = null, message = `Request failed with code ${code} and status ${status}`}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  static fromResponse({status, data}) {
    const code = typeof data?.error === 'string' ? data.error : 'http_error';
    return new ApiError({code, status, fields: data?.fields, message: data?.message});
  }

  /** The API itself refused this request, so repeating it unchanged cannot succeed. */
  get isRejection() {
    const isClientError = this.status >= 400 && this.status < 500;
    return isClientError && this.code !== 'http_error' && !TRANSIENT_STATUSES.includes(this.status);
  }

  /** Any other request would fail in the same way at this moment. */
  get isUnavailable() {
    return this.status === null || UNAVAILABLE_STATUSES.includes(this.status);
  }
}
