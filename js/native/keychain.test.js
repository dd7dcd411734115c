import {NativeModules} from 'react-native';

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
const {keychain} = require('./keychain');

beforeEach(() => {
  credentials = false;
});

test('reads back the tokens that it stored', async () => {
  await keychain.setTokens(TOKENS);

  expect(await keychain.getTokens()).toEqual(TOKENS);
});

test('stores tokens for this device only, without a biometric prompt', async () => {
  await keychain.setTokens(TOKENS);

  expect(nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('has no tokens after they are cleared', async () => {
  await keychain.setTokens(TOKENS);

  await keychain.clearTokens();

  expect(await keychain.getTokens()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  const error = Object.assign(new Error('Could not encrypt data'), {code: 'E_STORAGE_ACCESS_ERROR'});
  nativeKeychain.setGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(keychain.setTokens(TOKENS)).rejects.toBe(error);
});
