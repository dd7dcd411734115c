const {createEmail, expect, expectAccessible, test} = require('./fixtures');
const {
  RESET_SUBJECT,
  SIGN_IN_SUBJECT,
  createConfirmedUser,
  fillField,
  openSettings,
  requestSignInLink,
  signIn,
} = require('./support/accountScreens');
const {pressButton} = require('./support/activityScreens');

const NEW_PASSWORD = 'incisor canine premolar';

test('an emailed link creates the account and signs in, once', async ({page, phone, api}) => {
  const email = createEmail();
  await phone.openApp();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a sign-in link');
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
  await expectAccessible(page);
  const {link} = await api.waitForMail(email, {subject: SIGN_IN_SUBJECT});

  await phone.openLink(link);

  await expect(page.getByRole('heading', {name: 'About you'})).toBeVisible();
  await expect(page.getByText('Opening your link')).toBeHidden();
  await phone.openLink(link);
  await expect(page.getByRole('heading', {name: 'This link has already been used'})).toBeVisible();
  await expectAccessible(page);
});

test('a forgotten password is replaced through a link that starts the app', async ({page, phone, api}) => {
  const user = await createConfirmedUser(api);
  await phone.openApp();
  await signIn(page, {email: user.email, password: 'not-my-password'});
  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');

  await pressButton(page, 'Forgot password?');
  await expectAccessible(page);
  await pressButton(page, 'Email me a link');
  await phone.restartApp({url: (await api.waitForMail(user.email, {subject: RESET_SUBJECT})).link});
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(page.getByRole('heading', {name: 'No activities yet'})).toBeVisible();
  expect(await api.signIn({email: user.email, password: NEW_PASSWORD})).toHaveProperty('accessToken');
  await expect(api.signIn(user)).rejects.toThrow('invalid_credentials');
});

test('a link that ends an unconfirmed account’s password says so, and takes a new one', async ({page, phone, api}) => {
  const {email} = await api.createUser({profile: null});
  await phone.openApp({url: await requestSignInLink(api, email)});
  await expect(page.getByText('old password no longer works')).toBeVisible();
  await expectAccessible(page);

  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(page.getByRole('heading', {name: 'About you'})).toBeVisible();
  expect(await api.signIn({email, password: NEW_PASSWORD})).toHaveProperty('accessToken');
});

test('the return key moves through the account forms and submits them', async ({page, phone, api}) => {
  async function typeFields(firstLabel, texts) {
    await page.getByRole('textbox', {name: firstLabel, exact: true}).fill(texts[0]);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', {name: firstLabel, exact: true})).not.toBeFocused();
    await page.keyboard.insertText(texts[1]);
    await page.keyboard.press('Enter');
  }
  const {email, password} = await createConfirmedUser(api);
  await phone.openApp();

  await typeFields('Email', [email, password]);
  await openSettings(page, 'Change email');
  await typeFields('New email', [createEmail(), password]);
  await page.getByRole('button', {name: 'Change password'}).click();
  await typeFields('Current password', [password, NEW_PASSWORD]);

  await expect(page.getByText('Password saved')).toBeVisible();
});

test('the pages behind Settings are accessible', async ({page, phone, api}) => {
  await phone.openApp({user: await createConfirmedUser(api)});
  await openSettings(page);
  for (const rowName of ['Edit profile', 'How your data is handled', 'Change email', 'Change password']) {
    await page.getByRole('button', {name: rowName}).click();
    await expect(page.getByRole('heading', {name: 'Settings'})).toBeHidden();
    await expectAccessible(page);
    await pressButton(page, 'Back');
  }
});

test('another user’s link switches accounts only after a question', async ({page, phone, api}) => {
  const otherUser = await createConfirmedUser(api, {activities: [{title: 'Implant planning'}]});
  await phone.openApp({user: await api.createUser({activities: [{title: 'CPR refresher'}]})});
  await expect(page.getByText('CPR refresher')).toBeVisible();

  await phone.openLink(await requestSignInLink(api, otherUser.email));
  await pressButton(page, 'Switch accounts');

  await expect(page.getByText('Implant planning')).toBeVisible();
  await expect(page.getByText('CPR refresher')).toHaveCount(0);
});

test('deleting the account erases it on the server and the phone', async ({page, phone, api}) => {
  const user = await api.createUser({activities: [{title: 'CPR refresher'}]});
  await phone.openApp({user});
  await openSettings(page);
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('heading', {name: 'Export your records first'})).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(api.request('GET', '/me', {user})).rejects.toThrow('account_deleted');
  await phone.restartApp();
  await signIn(page, user);
  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
});

test('a first sync that loses the connection finishes on reconnecting', async ({page, phone, api}) => {
  const syncRoute = new Promise(resolve => page.route('**/api/sync*', resolve));
  await phone.openApp({user: await api.createUser({activities: [{hours: 2}]}), isSynced: false});
  await expect(page.getByText('Getting your logbook')).toBeVisible();
  await expectAccessible(page);
  await phone.goOffline();
  await (await syncRoute).abort();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/api/sync*');
  await phone.goOnline();

  await expect(page.getByLabel('2 of 60 hours logged')).toBeVisible();
});
