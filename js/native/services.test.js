import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';

import {createFakeServices} from '../../test/fakes';
import {flushPromises} from '../../test/renderApp';
import {createNativeServices} from './services';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));
jest.mock('react-native-keychain', () => ({resetGenericPassword: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
// These need their native modules at import, and the launch calls none of them.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

beforeAll(() => {
  NativeModules.SourceCode.getConstants = () => ({scriptURL: 'http://localhost:8081/index.bundle'});
});

function listMembers(services) {
  return Object.entries(services).flatMap(([name, service]) => Object.keys(service).map(key => `${name}.${key}`));
}

test('index.js launches to the welcome screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Cuspid');
  const Root = getRootComponent();

  render(<Root />);
  await flushPromises();

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('every member of a native service has a fake', () => {
  const {httpClient: _httpClient, ...adapters} = createNativeServices();

  expect(listMembers(createFakeServices())).toEqual(expect.arrayContaining(listMembers(adapters)));
});
