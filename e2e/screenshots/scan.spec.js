const {createCourse} = require('../support/courses');
const {expect, test} = require('./fixtures');

async function openScan({page, phone}, options) {
  await phone.openApp(options);
  await page.getByRole('button', {name: 'Scan', exact: true}).click();
}

test('a valid code', async ({page, phone, api, capture}) => {
  const {qrText} = await createCourse(api, {offsetHours: [0, 1]});
  const requestedRoute = new Promise(resolve => page.route('**/api/scans/preview', resolve, {times: 1}));
  await openScan({page, phone}, {user: await api.createUser()});
  await page.getByRole('button', {name: 'Turn torch on'}).click();
  await capture('viewfinder');

  await phone.showCode(qrText);
  await expect(page.getByText('Verifying code…')).toBeVisible();
  await capture('verifying');

  await (await requestedRoute).continue();
  await expect(page.getByText('Add your location?')).toBeVisible();
  await capture('confirmation');

  await page.getByRole('button', {name: 'Save to my logbook'}).click();
  await expect(page.getByText('Saved to your logbook')).toBeVisible();
  await capture('saved');

  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Scan', exact: true}).click();
  await phone.showCode(qrText);
  await expect(page.getByText('Already logged')).toBeVisible();
  await capture('already-logged');
});

test('a code for a course that was added by hand', async ({page, phone, api, capture}) => {
  const {id: courseId, qrText} = await createCourse(api);
  const user = await api.createUser({activities: [{courseId, title: 'Rotary endo day', hours: 6}]});
  await openScan({page, phone}, {user, permissions: {location: 'granted'}});
  await phone.showCode(qrText);
  await expect(page.getByText('Replace my entry')).toBeVisible();
  await capture('replace');
});

test('another QR code', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser()});
  await phone.showCode('https://example.com/lunch-menu');
  await expect(page.getByText('Code not recognised')).toBeVisible();
  await capture('not-recognised');
});

test('a code scanned offline', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser({activities: [{}]})});
  await phone.goOffline();
  await phone.showCode((await createCourse(api)).qrText);
  await expect(page.getByText('Connect to verify this code')).toBeVisible();
  await capture('offline');

  await page.getByRole('button', {name: 'Verify later'}).click();
  await phone.goOnline();
  const verifyButton = page.getByRole('button', {name: 'Verify now'});
  await capture('kept-code-card', {scrollTo: verifyButton});

  await verifyButton.click();
  await expect(page.getByText('Save to my logbook')).toBeVisible();
  await capture('kept-code-confirmation');
});

test('a code while the server is failing', async ({page, phone, api, capture}) => {
  await page.route('**/api/scans/preview', route => route.fulfill({status: 503, json: {error: 'service_unavailable'}}));
  await openScan({page, phone}, {user: await api.createUser()});
  await phone.showCode((await createCourse(api)).qrText);
  await expect(page.getByText('Couldn’t verify this code')).toBeVisible();
  await capture('server-error');
});

test('camera permission denied', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser(), permissions: {camera: 'blocked'}});
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('camera-denied');
});

test('no camera', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser(), state: {hasCamera: false}});
  await expect(page.getByText('No camera available')).toBeVisible();
  await capture('no-camera');
});

test('asking for camera permission', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser(), state: {permissionAnswers: {camera: null}}});
  await expect(page.getByText('Allow camera access')).toBeVisible();
  await capture('camera-asking');
});

test('a phone whose storage is full', async ({page, phone, api, capture}) => {
  await openScan({page, phone}, {user: await api.createUser()});
  await phone.updateState({isStorageFull: true, isOffline: true});
  await phone.showCode((await createCourse(api)).qrText);
  await expect(page.getByText('Your phone couldn’t keep the code')).toBeVisible();
  await capture('storage-full-offline');

  await phone.goOnline();
  await page.getByRole('button', {name: 'Try again'}).click();
  await page.getByRole('button', {name: 'Save to my logbook'}).click();
  await expect(page.getByText('It’s safe in your account')).toBeVisible();
  await capture('storage-full-saved');
});

test('a full logbook', async ({page, phone, api, capture}) => {
  await page.route('**/api/scans', route => route.fulfill({status: 409, json: {error: 'activity_limit_reached'}}));
  await openScan({page, phone}, {user: await api.createUser()});
  await phone.showCode((await createCourse(api)).qrText);
  await page.getByRole('button', {name: 'Save to my logbook'}).click();
  await expect(page.getByText('Your logbook is full')).toBeVisible();
  await capture('logbook-full');
});

test('a code that another phone logged', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  const {qrText} = await createCourse(api);
  await openScan({page, phone}, {user});
  await page.route('**/api/sync*', () => {});
  await api.request('POST', '/scans', {user, data: JSON.parse(qrText)});
  await phone.showCode(qrText);
  await expect(page.getByText('The entry will open as soon as')).toBeVisible();
  await capture('already-logged-waiting');
});
