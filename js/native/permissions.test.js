import {Platform} from 'react-native';
import {check, checkNotifications, openSettings, request, requestNotifications} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['camera', {ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA'}],
  ['location', {ios: 'ios.permission.LOCATION_WHEN_IN_USE', android: 'android.permission.ACCESS_COARSE_LOCATION'}],
])('checks the platform’s %s permission', async (name, expectedPermissions) => {
  check.mockResolvedValueOnce('denied');

  expect(await permissions.check(name)).toBe('denied');
  expect(check).toHaveBeenLastCalledWith(Platform.select(expectedPermissions));
});

test.each(['granted', 'denied', 'blocked', 'unavailable'])('answers a request with %s', async status => {
  request.mockResolvedValueOnce(status);

  expect(await permissions.request('camera')).toBe(status);
});

test('checks notifications through their own call', async () => {
  checkNotifications.mockResolvedValueOnce({status: 'denied', settings: {}});

  expect(await permissions.check('notifications')).toBe('denied');
});

test('requests notifications through their own call', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'blocked', settings: {}});

  expect(await permissions.request('notifications')).toBe('blocked');
});

test('opens the app’s page in the system settings', async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
