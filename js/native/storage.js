import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Each key is one SQL variable, and SQLite builds allow as few as 999 per statement.
const MAX_KEYS_PER_STATEMENT = 500;

function splitIntoBatches(keys) {
  const batchCount = Math.ceil(keys.length / MAX_KEYS_PER_STATEMENT);
  return Array.from({length: batchCount}, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_STATEMENT, (index + 1) * MAX_KEYS_PER_STATEMENT),
  );
}

/**
 * A named database is SQLite on both platforms. The library's default export is one file per value on iOS, where a
 * failed `setMany` keeps some of its entries. AppDelegate.swift excludes the database from backups.
 */
export function createStorage() {
  const database = createAsyncStorage('logbook');
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
    setMany: entries => database.setMany(entries),
    async getMany(keys) {
      const batches = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
    },
  };
}
