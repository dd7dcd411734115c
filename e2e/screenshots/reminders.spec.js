const {addDays, getCycleForDate} = require('cpd-rules');
const {pressButton} = require('../support/activityScreens');
const {expect, expectAccessible, getDate, test} = require('./fixtures');

const cycle = getCycleForDate(getDate());

test('the invitation and the banner for a booked course', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: [{hours: 10}]});
  await phone.openApp({user});
  await capture('invitation', {scrollTo: page.getByRole('button', {name: 'Not now'})});
  await expectAccessible(page);
  await pressButton(page, 'Not now');

  const course = await api.request('POST', '/dev/courses', {
    data: {offsetHours: [20, 27], title: 'Surgical extractions'},
  });
  await api.request('POST', `/courses/${course.id}/bookings`, {user});
  await phone.restartApp();
  await capture('course-banner', {scrollTo: page.getByRole('button', {name: 'View course'})});
});

test('the banners 30 days before the cycle ends', async ({page, phone, api, capture}) => {
  const user = await api.createUser({profile: {registrationExpiry: cycle.endDate}, activities: [{hours: 10}]});
  await phone.setTime(`${addDays(cycle.endDate, -30)}T12:00:00+11:00`);
  await phone.openApp({user, permissions: {notifications: 'blocked'}});
  await expect(page.getByText('50 hours outstanding')).toBeVisible();
  await capture('deadline-banners', {scrollTo: page.getByRole('button', {name: 'Update expiry date'})});
  await expectAccessible(page);
});

test('the settings in each permission state', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser()});
  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', {name: 'Turn on notifications'})).toBeVisible();
  await capture('settings-not-asked');

  await phone.setPermission('notifications', 'blocked');
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  await capture('settings-blocked');

  await phone.setPermission('notifications', 'granted');
  await page.getByRole('switch', {name: /End of cycle/}).click();
  await capture('settings');
  await expectAccessible(page);

  await pressButton(page, /Export a spreadsheet/);
  await expect(page.getByText('You have no activities to export yet.')).toBeVisible();
  await capture('spreadsheet-empty', {scrollTo: page.getByText('Export a spreadsheet')});
});

test('the settings before the first pull', async ({page, phone, api, capture}) => {
  const permissions = {notifications: 'granted'};
  await phone.openApp({user: await api.createUser(), permissions, isSynced: false, state: {isOffline: true}});
  await pressButton(page, 'Settings');
  await expect(page.getByText(/Your reminder settings will show/)).toBeVisible();
  await capture('settings-not-pulled');
});
