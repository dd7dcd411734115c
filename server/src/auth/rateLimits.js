import {ApiError} from '../http/ApiError.js';
import {hashToken} from './tokens.js';

const WINDOW_SECONDS = 15 * 60;

function defineRateLimit(keyPrefix, points) {
  return {keyPrefix, points, duration: WINDOW_SECONDS};
}

// The limits per IP address are generous because 500 dentists at a congress share one.
export const RATE_LIMITS = {
  passwordsPerAddress: defineRateLimit('passwords_per_address', 5000),
  passwordsPerEmail: defineRateLimit('passwords_per_email', 10),
  linksPerAddress: defineRateLimit('links_per_address', 2500),
  linksPerEmail: defineRateLimit('links_per_email', 5),
  linksPerUser: defineRateLimit('links_per_user', 10),
  signUpsPerEmail: defineRateLimit('sign_ups_per_email', 10),
};

/**
 * Counts one attempt by `subject`, and throws a 429 past the limit. Only a hash of `subject` is stored.
 * Call it outside transactions: it takes a database connection of its own.
 */
export async function enforceRateLimit({rateLimiter}, rateLimit, subject) {
  const retryDelayMs = await rateLimiter.consumePoint(rateLimit, hashToken(subject));
  if (retryDelayMs > 0) {
    throw new ApiError(429, 'rate_limited', {headers: {'Retry-After': String(Math.ceil(retryDelayMs / 1000))}});
  }
}

export function resetRateLimit({rateLimiter}, rateLimit, subject) {
  return rateLimiter.resetPoints(rateLimit, hashToken(subject));
}
