import {API_URL, APP_VERSION} from '@env';
import {TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 4000;

export const config = {appVersion: APP_VERSION};

/** A release build calls API_URL. A debug build calls the computer that served its JavaScript bundle. */
export function getApiUrl() {
  if (!__DEV__) {
    return API_URL;
  }
  const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const metroHost = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
