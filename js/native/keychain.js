import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'au.cuspid.logbook.session';
const OWNS_TOKENS_KEY = 'ownsKeychainTokens';

/**
 * iOS keeps keychain items after an uninstall. A flag in a database, which an uninstall does remove, tells this
 * installation's tokens from a previous one's.
 */
export function createKeychain() {
  const installation = createAsyncStorage('installation');

  async function clearTokens() {
    await Keychain.resetGenericPassword({service: SERVICE});
  }

  return {
    async getTokens() {
      if ((await installation.getItem(OWNS_TOKENS_KEY)) === null) {
        await clearTokens();
        return null;
      }
      const credentials = await Keychain.getGenericPassword({service: SERVICE});
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async setTokens({accessToken, refreshToken}) {
      await Keychain.setGenericPassword('tokens', JSON.stringify({accessToken, refreshToken}), {
        service: SERVICE,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if ((await installation.getItem(OWNS_TOKENS_KEY)) === null) {
        await installation.setItem(OWNS_TOKENS_KEY, 'true');
      }
    },
    clearTokens,
  };
}
