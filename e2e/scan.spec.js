const QRCode = require('qrcode');
const {expect, expectAccessible, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');
const {createCourse} = require('./support/courses');

test.describe('beside the preview’s controls', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('scanning a QR image and saving logs a verified activity of 6.5 hours', async ({page, phone, api}) => {
    const user = await api.createUser();
    const {qrText, title} = await createCourse(api, {hours: 6.5, category: 'clinical'});
    const buffer = await QRCode.toBuffer(qrText);
    await phone.openApp({user});
    await page.goto('/');
    const app = page.frameLocator('iframe');

    await pressButton(app, 'Scan');
    await page.getByLabel('Scan an image').setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});
    await app.getByRole('button', {name: 'Save to my logbook'}).click();
    await app.getByRole('button', {name: 'View activity'}).click();

    await expect(app.getByRole('heading', {name: title})).toBeVisible();
    await expect(app.getByText('Verified', {exact: true}).last()).toBeVisible();
    await expect(app.getByText('6.5 h', {exact: true}).last()).toBeVisible();
    expect(await api.listActivities(user)).toMatchObject([{title, hours: 6.5, category: 'clinical', verified: true}]);
  });
});

test('scanning a code again says Already logged, opens the entry and makes no duplicate', async ({
  page,
  phone,
  api,
}) => {
  const user = await api.createUser();
  const {qrText, title} = await createCourse(api);
  await api.request('POST', '/scans', {user, data: JSON.parse(qrText)});
  await phone.openApp({user});

  await pressButton(page, 'Scan');
  await phone.showCode(qrText);

  await expect(page.getByText('Already logged')).toBeVisible();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  expect(await api.listActivities(user)).toHaveLength(1);
});

test('with the camera denied, Scan explains why and offers Open Settings and Add manually', async ({
  page,
  phone,
  api,
}) => {
  await phone.openApp({user: await api.createUser(), permissions: {camera: 'blocked'}});

  await pressButton(page, 'Scan');

  await expect(page.getByText('Cuspid needs the camera to read the attendance code')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Add manually'})).toBeVisible();
  await expectAccessible(page);
});

test('a code scanned offline survives a restart and is logged from the dashboard', async ({page, phone, api}) => {
  const user = await api.createUser();
  const {qrText} = await createCourse(api);
  await phone.openApp({user, state: {isOffline: true}});
  await pressButton(page, 'Scan');
  await page.getByRole('button', {name: 'Turn torch on'}).waitFor();
  await expectAccessible(page);
  await phone.showCode(qrText);
  await expect(page.getByText('Connect to verify this code')).toBeVisible();
  await expectAccessible(page);

  await phone.restartApp();
  await phone.goOnline();
  await page.getByRole('button', {name: 'Verify now'}).click();
  await page.getByRole('button', {name: 'Save to my logbook'}).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Save to my logbook'}).click();

  await expect(page.getByText('Saved to your logbook')).toBeVisible();
  await expectAccessible(page);
  expect(await api.listActivities(user)).toMatchObject([{verified: true}]);
});
