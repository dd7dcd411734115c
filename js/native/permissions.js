import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

const PLATFORM_PERMISSIONS = Platform.select({
  ios: {camera: PERMISSIONS.IOS.CAMERA, location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE},
  android: {camera: PERMISSIONS.ANDROID.CAMERA, location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION},
});

/** On Android only `request` can answer 'blocked': `check` answers 'denied' for a blocked permission too. */
export const permissions = {
  async check(name) {
    return name === 'notifications' ? (await checkNotifications()).status : check(PLATFORM_PERMISSIONS[name]);
  },
  async request(name) {
    return name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : request(PLATFORM_PERMISSIONS[name]);
  },
  openSettings: () => openSettings('application'),
};
