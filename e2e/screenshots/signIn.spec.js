const {
  RESET_SUBJECT,
  createAccount,
  fillField,
  openSettings,
  requestSignInLink,
  signIn,
} = require('../support/accountScreens');
const {pressButton} = require('../support/activityScreens');
const {createEmail, expect, test} = require('./fixtures');

const UNKNOWN_LINK = 'cuspid://sign-in?token=unknown';
const PREVIEW_ROUTE = '**/api/auth/magic-link/preview';

function refuseRequests(page, url, status, error) {
  return page.route(url, route => route.fulfill({status, json: {error}}));
}

test('welcome', async ({page, phone, capture}) => {
  await phone.openApp();
  await expect(page.getByRole('heading', {name: 'Cuspid'})).toBeVisible();
  await capture('welcome');

  await signIn(page, {email: createEmail(), password: 'not-my-password'});
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('welcome-wrong-password');

  await refuseRequests(page, '**/api/auth/login', 429, 'rate_limited');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('too many tries')).toBeVisible();
  await capture('welcome-rate-limited');

  await phone.goOffline();
  await pressButton(page, 'Sign in');
  await expect(page.getByText('No network')).toBeVisible();
  await capture('welcome-offline');
});

test('welcome after an expired session', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  await phone.openApp({user});
  await api.request('POST', '/auth/logout', {data: user.tokens});
  await phone.restartApp();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await capture('welcome-session-expired');
});

test('create account', async ({page, phone, api, capture}) => {
  const {email} = await api.createUser();
  await phone.openApp();
  await pressButton(page, 'Create an account');
  await capture('create-account');

  await pressButton(page, 'Back');
  await createAccount(page, {email, password: 'another-password'});
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('create-account-email-taken');
});

test('forgotten password', async ({page, phone, api, capture}) => {
  const {email} = await api.createUser();
  await phone.openApp();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await capture('forgot-password');

  await pressButton(page, 'Email me a link');
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
  await capture('check-email');
  const {link} = await api.waitForMail(email, {subject: RESET_SUBJECT});

  await page.route('**/api/auth/magic-link', route => route.fulfill({status: 204}));
  await pressButton(page, 'Send it again');
  await expect(page.getByText('sent a new link')).toBeVisible();
  await capture('check-email-resent');

  await phone.openLink(link);
  await expect(page.getByRole('heading', {name: 'Choose a new password'})).toBeVisible();
  await capture('new-password');
});

test('a link that removes the password', async ({page, phone, api, capture}) => {
  const {email} = await api.createUser();
  await phone.openApp({url: await requestSignInLink(api, email)});
  await expect(page.getByText('old password no longer works')).toBeVisible();
  await capture('password-removed');
});

test('links while signed out', async ({page, phone, capture}) => {
  await phone.openApp({url: UNKNOWN_LINK, state: {isOffline: true}});
  await expect(page.getByText('No network')).toBeVisible();
  await capture('link-offline');

  await phone.goOnline();
  const previewRoute = new Promise(resolve => page.route(PREVIEW_ROUTE, resolve, {times: 1}));
  await pressButton(page, 'Retry');
  await capture('link-opening');

  await (await previewRoute).continue();
  await expect(page.getByText('This link has expired')).toBeVisible();
  await capture('link-expired');
});

test('links while signed in', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser(), url: await requestSignInLink(api, createEmail())});
  await expect(page.getByText('Switch accounts?')).toBeVisible();
  await capture('link-other-user');
  await pressButton(page, 'Stay signed in');
  await capture('confirm-email-card', {scrollTo: page.getByRole('button', {name: 'Resend'})});

  await refuseRequests(page, PREVIEW_ROUTE, 410, 'link_used');
  await phone.openLink(UNKNOWN_LINK);
  await expect(page.getByText('already been used')).toBeVisible();
  await capture('link-used');
});

test('change-of-email links', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  const link = {purpose: 'change_email', email: createEmail(), userId: user.id, isAccountUnconfirmed: false};
  await page.route(PREVIEW_ROUTE, route => route.fulfill({json: link}));
  await refuseRequests(page, '**/api/auth/magic-link/verify', 409, 'email_taken');
  await phone.openApp({url: UNKNOWN_LINK});
  await expect(page.getByText('Sign in first')).toBeVisible();
  await capture('link-sign-in-first');

  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await signIn(page, user);
  await expect(page.getByText('No activities yet')).toBeVisible();
  await phone.openLink(UNKNOWN_LINK);
  await expect(page.getByText('That email is now in use')).toBeVisible();
  await capture('link-email-taken');
});

test('another user’s link with unsynced work', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser()});
  await refuseRequests(page, '**/api/me', 503, 'service_unavailable');
  await openSettings(page, 'Edit profile');
  await fillField(page, 'Full name, as registered', 'Mia Tran');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 change to back up')).toBeVisible();
  await expect(page.getByText('Profile saved')).toBeHidden();

  await phone.openLink(await requestSignInLink(api, createEmail()));
  await expect(page.getByText('Not backed up yet')).toBeVisible();
  await capture('link-other-user-unsynced');
});
