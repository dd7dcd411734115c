import {rename} from 'node:fs/promises';

/** Calls `callback` while the storage directory is absent, as it is when its volume is unmounted. */
export async function withStorageOutage(directory, callback) {
  const detachedPath = `${directory}-detached`;
  await rename(directory, detachedPath);
  try {
    return await callback();
  } finally {
    await rename(detachedPath, directory);
  }
}
