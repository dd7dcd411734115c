import {clearAllMockStorages, createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

const MANY_ENTRIES = Object.fromEntries(Array.from({length: 1200}, (_, index) => [`activity:${index}`, `${index}`]));
const MANY_KEYS = Object.keys(MANY_ENTRIES);

beforeEach(clearAllMockStorages);

test('keeps a value until it is removed', async () => {
  const storage = createStorage();

  await storage.setItem('cursor', '7');
  expect(await createStorage().getItem('cursor')).toBe('7');

  await storage.removeItem('cursor');
  expect(await storage.getItem('cursor')).toBeNull();
});

test('reads more keys than one SQLite statement allows', async () => {
  const getMany = jest.spyOn(createAsyncStorage('logbook'), 'getMany');
  const storage = createStorage();
  await storage.setMany(MANY_ENTRIES);

  expect(await storage.getMany(MANY_KEYS)).toEqual(MANY_ENTRIES);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

test('removes more keys than one SQLite statement allows', async () => {
  const storage = createStorage();
  await storage.setMany(MANY_ENTRIES);

  await storage.removeMany(MANY_KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('writes all entries in one call, so that they share a transaction', async () => {
  const setMany = jest.spyOn(createAsyncStorage('logbook'), 'setMany');

  await createStorage().setMany(MANY_ENTRIES);

  expect(setMany.mock.calls).toEqual([[MANY_ENTRIES]]);
});

test('rejects when the disk is full', async () => {
  jest.spyOn(createAsyncStorage('logbook'), 'setMany').mockRejectedValue(new Error('database or disk is full'));

  await expect(createStorage().setMany({cursor: '7'})).rejects.toThrow('disk is full');
});
