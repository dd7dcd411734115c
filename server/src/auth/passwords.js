import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const UNICODE_FORM = 'NFKC';

/** Hashes with the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password) {
  return hash(password.normalize(UNICODE_FORM));
}

/** Takes the same time when `passwordHash` is absent, so the duration does not reveal which accounts exist. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
