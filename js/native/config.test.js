import {TurboModuleRegistry} from 'react-native';

import {getApiUrl} from './config';

test.each([
  ['a simulator or a phone on USB', 'http://localhost:8081/index.bundle?dev=true', 'http://localhost:4000'],
  ['an Android emulator', 'http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:4000'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle?dev=true', 'http://192.168.1.20:4000'],
  ['a build that runs without Metro', 'file:///Cuspid.app/main.jsbundle', 'http://localhost:4000'],
])('finds the development API from %s', (_, scriptURL, expectedUrl) => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({getConstants: () => ({scriptURL})});

  expect(getApiUrl()).toBe(expectedUrl);
});
