/** File storage failed for a reason other than a missing key, so the operation may succeed later. */
export class StorageUnavailableError extends Error {
  constructor(cause) {
    super(`file storage is unavailable: ${cause.message}`, {cause});
    this.name = 'StorageUnavailableError';
  }
}
