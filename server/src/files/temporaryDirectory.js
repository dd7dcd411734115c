import {mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {HOUR_MS} from '../clock.js';

const NAME_PREFIX = 'cuspid-work-';
const MAX_AGE_MS = HOUR_MS;

function removeDirectory(directory) {
  return rm(directory, {recursive: true, force: true});
}

/** Calls `callback` with a private directory, and removes the directory when the returned promise settles. */
export async function withTemporaryDirectory(callback) {
  const directory = await mkdtemp(path.join(tmpdir(), NAME_PREFIX));
  try {
    return await callback(directory);
  } finally {
    await removeDirectory(directory);
  }
}

/** Removes the directories that `withTemporaryDirectory` left behind because its process was killed. */
export async function removeStaleTemporaryDirectories() {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(NAME_PREFIX));
  for (const name of names) {
    const directory = path.join(tmpdir(), name);
    // A request that is in progress may remove its directory between `readdir` and `stat`.
    const stats = await stat(directory).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > MAX_AGE_MS) {
      await removeDirectory(directory);
    }
  }
}
