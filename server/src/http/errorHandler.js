import {HTTPException} from 'hono/http-exception';
import {ApiError} from './ApiError.js';
import {isTransientError} from './isTransientError.js';

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Hono's validators throw these for an unparsable body and an undeclared content type.
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 415 ? 'unsupported_media_type' : 'malformed_request';
    return new ApiError(error.status, code, {message: error.message});
  }
  return isTransientError(error) ? new ApiError(503, 'service_unavailable') : new ApiError(500, 'internal_error');
}

function renderJsonError(context, {status, body, headers}) {
  return context.json(body, status, headers);
}

export function createErrorHandler(logger, renderError = renderJsonError) {
  return (error, context) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      logger.error({err: error}, 'request failed');
    }
    return renderError(context, apiError);
  };
}
