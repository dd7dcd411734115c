import * as Keychain from 'react-native-keychain';

const SERVICE = 'au.cuspid.logbook.session';

export const keychain = {
  async getTokens() {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async setTokens({accessToken, refreshToken}) {
    await Keychain.setGenericPassword('tokens', JSON.stringify({accessToken, refreshToken}), {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearTokens() {
    await Keychain.resetGenericPassword({service: SERVICE});
  },
};
