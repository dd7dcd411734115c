import {ApiError} from '../http/ApiError.js';

/** A file that cannot serve as evidence. `code` names the cause. */
export class InvalidFileError extends ApiError {
  constructor(code, message) {
    super(422, code, {message});
    this.name = 'InvalidFileError';
  }
}
