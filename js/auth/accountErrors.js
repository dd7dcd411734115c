import {ApiError} from '../api/ApiError';
import {commonStrings, getRequestErrorMessage} from '../strings/common';

/** An account action sends a request and then stores the answer, so any error but an ApiError is a failed write. */
export function getAccountErrorMessage(error) {
  return error instanceof ApiError ? getRequestErrorMessage(error) : commonStrings.storageFailed;
}
