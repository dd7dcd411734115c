// The state of the simulated phone. It is in localStorage, so it survives a reload and the control panel shares it.
const DEFAULT_STATE = {
  isOffline: false,
  isStorageFull: false,
  hasCamera: true,
  pendingCode: null,
  permissionStatuses: {camera: 'denied', location: 'denied', notifications: 'denied'},
  permissionAnswers: {camera: 'granted', location: 'granted', notifications: 'granted'},
  settingsOpenCount: 0,
  position: {lat: -33.8688, lng: 151.2093},
  shareResult: 'shared',
  scheduledNotifications: [],
  displayedNotifications: [],
  initialUrl: null,
  initialNotificationData: null,
  tokens: null,
  pendingSignIn: null,
  isCrashReportingEnabled: true,
  crashUserId: null,
  crashReports: [],
};
const STORAGE_KEY = 'deviceState';
const CHANGE_EVENTS = ['devicestatechange', 'storage'];

export function getDeviceState() {
  return {...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function updateDeviceState(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({...getDeviceState(), ...changes}));
  window.dispatchEvent(new Event('devicestatechange'));
}

/** Returns the value of `key` and resets it to null, for a value that is delivered once. */
export function consumeDeviceState(key) {
  const value = getDeviceState()[key];
  if (value !== null) {
    updateDeviceState({[key]: null});
  }
  return value;
}

/** Calls `listener` with each event of the given types on `window`, and returns the unsubscribe function. */
export function subscribeToEvents(types, listener) {
  types.forEach(type => window.addEventListener(type, listener));
  return () => types.forEach(type => window.removeEventListener(type, listener));
}

export function subscribeToDeviceState(listener) {
  return subscribeToEvents(CHANGE_EVENTS, () => listener(getDeviceState()));
}
