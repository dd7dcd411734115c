import {getDeviceState, updateDeviceState} from './deviceState';
import {openLink} from './standIns/links';
import {pressNotification} from './standIns/notifications';
import {setPermissionAnswer, setPermissionStatus} from './standIns/permissions';

/** Sends the app to the background and back: react-native-web derives AppState from the document's visibility. */
function resumeApp() {
  Object.defineProperty(document, 'visibilityState', {value: 'hidden', configurable: true});
  document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  delete document.visibilityState;
  document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
}

/** What the control panel and the end-to-end tests can do to the simulated phone, as `window.deviceControls`. */
export const deviceControls = {
  getDeviceState,
  updateDeviceState,
  openLink,
  pressNotification,
  resumeApp,
  setPermissionAnswer,
  // On a phone, the user changes a permission in the system settings and then returns to the app.
  changePermission(name, status) {
    setPermissionStatus(name, status);
    resumeApp();
  },
};
