import {readdir} from 'node:fs/promises';

/** Lists the names of the files in the storage directory of `context`. */
export async function listStoredFiles({config}) {
  const entries = await readdir(config.storage.directory, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
