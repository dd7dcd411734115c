/** A file that cannot serve as evidence. `code` is the API's error code for the cause. */
export class InvalidFileError extends Error {
  name = 'InvalidFileError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
