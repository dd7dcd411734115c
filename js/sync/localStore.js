import {createEmitter} from './emitter';
import {LogbookError} from './LogbookError';
import {createSerialQueue} from './serialQueue';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

const getKeyPrefix = userId => `users/${userId}/`;

async function listStorageKeys(storage, userId) {
  const prefix = getKeyPrefix(userId);
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function readValues(storage, userId) {
  const prefix = getKeyPrefix(userId);
  const storedValues = await storage.getMany(await listStorageKeys(storage, userId));
  const entries = Object.entries(storedValues);
  const version = Number(storedValues[prefix + FORMAT_VERSION_KEY]);
  if (version > FORMAT_VERSION) {
    throw new LogbookError('store_format_newer', `formatVersion must be ${FORMAT_VERSION}, received ${version}`);
  }
  if (entries.length > 0 && version !== FORMAT_VERSION) {
    throw new LogbookError('store_unreadable', `formatVersion must be ${FORMAT_VERSION}, received ${version}`);
  }
  return new Map(entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]));
}

export async function eraseLocalStore(storage, userId) {
  await storage.removeMany(await listStorageKeys(storage, userId));
}

/**
 * Loads one user's JSON values into memory, one storage key per value. Reads are synchronous. A store that this
 * version cannot read rejects with a LogbookError and is left untouched.
 */
export async function openLocalStore(storage, userId) {
  const values = await readValues(storage, userId).catch(error => {
    // A parser's message can quote the user's text, so only the error's name is passed on.
    throw error instanceof LogbookError ? error : new LogbookError('store_unreadable', `Read failed: ${error.name}`);
  });
  const prefix = getKeyPrefix(userId);
  const enqueue = createSerialQueue();
  const emitter = createEmitter();
  let isClosed = false;

  async function commit(newValues) {
    const changes = Object.entries({...newValues, [FORMAT_VERSION_KEY]: FORMAT_VERSION})
      .map(([key, value]) => ({key, value, json: JSON.stringify(value), previousValue: values.get(key)}))
      .filter(({json, previousValue}) => json !== JSON.stringify(previousValue));
    if (changes.length === 0) {
      return;
    }
    try {
      await storage.setMany(Object.fromEntries(changes.map(({key, json}) => [prefix + key, json])));
    } catch (error) {
      throw new LogbookError('storage_failed', `Writing ${changes.length} values failed: ${error.message}`);
    }
    changes.forEach(({key, value}) => values.set(key, value));
    emitter.emit(changes);
  }

  return {
    userId,
    get: key => values.get(key),
    listKeys: () => [...values.keys()],
    /** Calls `listener([{key, value, previousValue}])` after each write. */
    subscribe: emitter.subscribe,
    /**
     * Writes the `{key: value}` object that `getNewValues()` returns, atomically and to disk before memory. Updates
     * run one at a time, so what `getNewValues` reads from the store is current.
     */
    update: getNewValues =>
      enqueue(() => {
        if (isClosed) {
          throw new LogbookError('store_closed', 'The local store is closed');
        }
        return commit(getNewValues());
      }),
    /** Resolves after the updates already queued; later ones reject. */
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
