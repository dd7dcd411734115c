import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

let credentials;
const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(async ({service}, username, password) => {
    credentials = {service, username, password, storage: 'keychain'};
    return {service, storage: 'keychain'};
  }),
  getGenericPasswordForOptions: async () => credentials,
  async resetGenericPasswordForOptions() {
    credentials = false;
    return true;
  },
};
NativeModules.RNKeychainManager = nativeKeychain;
// The library looks its native module up when it is loaded.
const {createKeychain} = require('./keychain');

beforeEach(() => {
  clearAllMockStorages();
  credentials = false;
});

test('keeps tokens across a restart', async () => {
  await createKeychain().setTokens(TOKENS);

  expect(await createKeychain().getTokens()).toEqual(TOKENS);
});

test('stores tokens for this device only, without a biometric prompt', async () => {
  await createKeychain().setTokens(TOKENS);

  expect(nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('has no tokens after they are cleared', async () => {
  const keychain = createKeychain();
  await keychain.setTokens(TOKENS);

  await keychain.clearTokens();

  expect(await keychain.getTokens()).toBeNull();
});

test('erases tokens that outlived an uninstall', async () => {
  await createKeychain().setTokens(TOKENS);
  clearAllMockStorages();

  expect(await createKeychain().getTokens()).toBeNull();
  expect(credentials).toBe(false);
});

test('rejects when the keychain refuses a write', async () => {
  const error = Object.assign(new Error('Could not encrypt data'), {code: 'E_STORAGE_ACCESS_ERROR'});
  nativeKeychain.setGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(createKeychain().setTokens(TOKENS)).rejects.toBe(error);
});
