import * as idb from 'idb-keyval';
import {getDeviceState} from '../deviceState';

const store = idb.createStore('cuspid-storage', 'entries');

export function assertFreeSpace() {
  if (getDeviceState().isStorageFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

export const storage = {
  getItem: async key => (await idb.get(key, store)) ?? null,
  setItem: (key, value) => storage.setMany({[key]: value}),
  removeItem: key => idb.del(key, store),
  async getMany(keys) {
    const values = await idb.getMany(keys, store);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  async setMany(entries) {
    assertFreeSpace();
    await idb.setMany(Object.entries(entries), store);
  },
  removeMany: keys => idb.delMany(keys, store),
  getAllKeys: () => idb.keys(store),
};
