const {createConfirmedUser, fillField, openSettings} = require('../support/accountScreens');
const {pressButton} = require('../support/activityScreens');
const {buildPdfFile, createEmail, expect, getDate, test} = require('./fixtures');

test('settings', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await createConfirmedUser(api), permissions: {notifications: 'granted'}});
  await openSettings(page);
  await capture('settings');
  await capture('settings-account', {scrollTo: page.getByText(/^Cuspid \d/)});
  await pressButton(page, 'Sign out');
  await capture('sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'How your data is handled');
  await capture('privacy');
});

test('editing the profile offline', async ({page, phone, api, capture}) => {
  const profile = {
    fullName: 'Associate Professor Alexandra Konstantinopoulos-Featherstonehaugh',
    division: 'oral_and_maxillofacial_pathology',
  };
  await phone.openApp({user: await api.createUser({profile}), state: {isOffline: true}});
  await openSettings(page);
  await capture('settings-long-name');
  await page.getByRole('button', {name: 'Edit profile'}).click();
  await capture('edit-profile');

  await page.getByRole('button', {name: 'First registration date'}).click();
  await phone.pickDate('2024-06-15');
  await capture('edit-profile-new-hours', {scrollTo: page.getByText('2016–2019 cycle')});
  await pressButton(page, 'Save');
  await capture('edit-profile-confirm');
  await pressButton(page, 'Save changes');
  await capture('backup-offline', {scrollTo: page.getByRole('button', {name: 'Sync now'})});
  await pressButton(page, 'Sign out');
  await capture('sign-out-unsynced');
  await pressButton(page, 'Stay signed in');

  await page.route('**/api/me', route => route.fulfill({status: 422, json: {error: 'validation_failed'}}));
  await phone.goOnline();
  await expect(page.getByText('See why, and fix it')).toBeVisible();
  await capture('backup-failed', {scrollTo: page.getByRole('button', {name: 'Sync now'})});
});

test('changing the email and password', async ({page, phone, api, capture}) => {
  const user = await createConfirmedUser(api);
  await phone.openApp({user});
  await openSettings(page, 'Change password');
  await fillField(page, 'Current password', 'not-my-password');
  await fillField(page, 'New password', 'incisor canine premolar');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('change-password-wrong');
  await pressButton(page, 'Forgot it? Email me a link');
  await expect(page.getByText('We’ve sent a link')).toBeVisible();
  await capture('change-password-link-sent');
  await pressButton(page, 'Back');

  const changeEmailRow = page.getByRole('button', {name: 'Change email'});
  await changeEmailRow.click();
  await capture('change-email');
  await fillField(page, 'New email', createEmail());
  await fillField(page, 'Current password', user.password);
  await pressButton(page, 'Send confirmation link');
  await changeEmailRow.click();
  await expect(page.getByText('Confirmation link sent')).toBeHidden();
  await capture('change-email-pending');
});

test('deleting the account', async ({page, phone, api, capture}) => {
  const activities = [{files: [await buildPdfFile()]}, {endDate: getDate(-1100)}];
  await phone.openApp({user: await api.createUser({activities})});
  await openSettings(page, 'Delete account');
  await capture('delete-account');
  await pressButton(page, 'Delete my account');
  await capture('delete-account-confirm');
  await pressButton(page, 'Delete permanently');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await capture('account-deleted');
});
