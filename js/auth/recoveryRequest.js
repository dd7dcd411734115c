/**
 * A recovery link is an ordinary sign-in link, so the phone records that the user asked for it to replace a password.
 * The record is stored because the link may start the app afresh.
 */
const STORAGE_KEY = 'passwordRecoveryRequestedAt';
const MAX_AGE_MS = 60 * 60 * 1000;

export function setRecoveryRequested(storage, isRequested) {
  return isRequested ? storage.setItem(STORAGE_KEY, String(Date.now())) : storage.removeItem(STORAGE_KEY);
}

/** Resolves to whether a recovery link was requested within MAX_AGE_MS, and removes the record. */
export async function consumeRecoveryRequest(storage) {
  const requestedAt = await storage.getItem(STORAGE_KEY);
  await storage.removeItem(STORAGE_KEY);
  return requestedAt !== null && Date.now() - Number(requestedAt) < MAX_AGE_MS;
}
