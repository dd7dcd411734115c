import {createHash, randomBytes} from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash suffices. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}
