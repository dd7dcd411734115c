/** Steps on the sign-in and settings screens that several specs share. */
const {pressButton} = require('./activityScreens');

const SIGN_IN_SUBJECT = /sign-in link/;
const RESET_SUBJECT = /new Cuspid password/;

function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

async function signIn(page, {email, password}) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function createAccount(page, {email, password}) {
  await pressButton(page, 'Create an account');
  await page.getByRole('heading', {name: 'Create your account'}).waitFor();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create account');
}

async function completeOnboarding(page, {registrationNo = 'DEN0001234567'} = {}) {
  await fillField(page, 'Full name, as registered', 'Mia Tran');
  await pressButton(page, 'Continue');
  await fillField(page, 'Registration number', registrationNo);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start my logbook');
}

/** Opens Settings from the dashboard, and then its row whose name starts with `rowName`, if one is given. */
async function openSettings(page, rowName) {
  await pressButton(page, 'Settings');
  if (rowName) {
    await page.getByRole('button', {name: new RegExp(`^${rowName}`)}).click();
  }
}

/** Has the server email a sign-in link, and resolves to it. */
async function requestSignInLink(api, email) {
  await api.request('POST', '/auth/magic-link', {data: {email}});
  return (await api.waitForMail(email, {subject: SIGN_IN_SUBJECT})).link;
}

/** Creates a user as `api.createUser` does, and uses the emailed link that confirms the email. */
async function createConfirmedUser(api, options) {
  const user = await api.createUser(options);
  const token = new URL((await api.waitForMail(user.email)).link).searchParams.get('token');
  await api.request('POST', '/auth/magic-link/verify', {user, data: {token}});
  return user;
}

module.exports = {
  RESET_SUBJECT,
  SIGN_IN_SUBJECT,
  completeOnboarding,
  createAccount,
  createConfirmedUser,
  fillField,
  openSettings,
  requestSignInLink,
  signIn,
};
