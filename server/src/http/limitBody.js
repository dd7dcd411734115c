import {LIMITS} from 'cpd-rules';
import {bodyLimit} from 'hono/body-limit';
import {ApiError} from './ApiError.js';

export const limitBody = bodyLimit({
  maxSize: LIMITS.jsonBodyBytes,
  onError() {
    throw new ApiError(413, 'body_too_large', {message: `body must be at most ${LIMITS.jsonBodyBytes} bytes`});
  },
});
