const {buffer} = require('node:stream/consumers');
const {expect} = require('@playwright/test');

/** Drives the simulated phone around the app. dev/web/deviceState.js lists the keys of its state. */
function createPhone(page) {
  let cdpSession;

  function callControl(name, ...args) {
    return page.evaluate(call => window.deviceControls[call.name](...call.args), {name, args});
  }

  const getState = () => callControl('getDeviceState');
  const updateState = changes => callControl('updateDeviceState', changes);
  const setTime = time => page.clock.setSystemTime(new Date(time));

  async function loadApp() {
    await page.goto('/app.html');
    await page.locator('#root > *').first().waitFor({state: 'attached'});
  }

  /**
   * Starts the app on a new phone: signed in when `user` is given, and through a link when `url` is. The user's logbook
   * is already on the phone unless `isSynced` is false.
   */
  async function openApp({user, isSynced = true, url, permissions, state} = {}) {
    const initialState = {
      initialUrl: url,
      permissionStatuses: {camera: 'denied', location: 'denied', notifications: 'denied', ...permissions},
      // The sign-in needs the network and the disk, so `state` applies after it.
      ...(user ? {pendingSignIn: {tokens: user.tokens, isSynced, nextState: state}} : state),
    };
    await page.addInitScript(json => {
      localStorage.deviceState ??= json;
    }, JSON.stringify(initialState));
    await loadApp();
  }

  /** Closes the app and starts it again, through a link or a notification when one is given. */
  async function restartApp({url = null, notification} = {}) {
    await updateState({initialUrl: url, initialNotificationData: notification?.data ?? null});
    await loadApp();
  }

  async function setTimeZone(timezoneId) {
    cdpSession ??= await page.context().newCDPSession(page);
    await cdpSession.send('Emulation.setTimezoneOverride', {timezoneId});
  }

  /** Confirms `date` (YYYY-MM-DD) in the date picker that the app has opened. */
  async function pickDate(date) {
    const dialog = page.getByRole('dialog', {name: 'Select date'});
    await dialog.getByLabel('Select date').fill(date);
    await dialog.getByRole('button', {name: 'OK'}).click();
    await expect(dialog, `${date} is within the picker’s range`).toBeHidden();
  }

  /** Runs `openPicker` and chooses `files`, which are `{name, mimeType, buffer}` objects. */
  async function pickFiles(files, openPicker) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(files);
  }

  /** Runs `share` and resolves to the `{name, buffer}` of the file that the app hands to the share sheet. */
  async function getSharedFile(share) {
    const [download] = await Promise.all([page.waitForEvent('download', {timeout: 60000}), share()]);
    return {name: download.suggestedFilename(), buffer: await buffer(await download.createReadStream())};
  }

  async function waitForNotification(title = /./) {
    const findNotification = async () =>
      (await getState()).displayedNotifications.find(item => item.title.match(title));
    await expect.poll(findNotification, {message: `a notification titled ${title}`}).toBeDefined();
    return findNotification();
  }

  return {
    openApp,
    restartApp,
    resumeApp: () => callControl('resumeApp'),
    getState,
    updateState,
    goOffline: () => updateState({isOffline: true}),
    goOnline: () => updateState({isOffline: false}),
    setTime,
    setTimeZone,
    setPermission: (name, status) => callControl('changePermission', name, status),
    setPermissionAnswer: (name, answer) => callControl('setPermissionAnswer', name, answer),
    openLink: url => callControl('openLink', url),
    showCode: pendingCode => updateState({pendingCode}),
    pickDate,
    pickFiles,
    getSharedFile,
    waitForNotification,
    pressNotification: notification => callControl('pressNotification', notification),
  };
}

module.exports = {createPhone};
