/**
 * A local operation that failed and changed nothing. `code` is one of `storage_failed` (typically a full disk),
 * `store_closed`, `store_format_newer`, `store_unreadable`, `activity_not_found`, `evidence_not_found`,
 * `activity_limit_reached`, `evidence_limit_reached` and `file_too_large`.
 */
export class LogbookError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'LogbookError';
    this.code = code;
  }
}
