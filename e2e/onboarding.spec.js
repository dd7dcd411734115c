const {createEmail, expect, expectAccessible, getDate, test} = require('./fixtures');
const {completeOnboarding, fillField} = require('./support/accountScreens');
const {pressButton} = require('./support/activityScreens');
const {PHONE_SIZES} = require('./support/phoneSizes');

test.use({viewport: PHONE_SIZES.small});

test('a new specialist on a small phone is shown each field that a choice reveals', async ({page, phone, api}) => {
  const user = await api.createUser({profile: null});
  await phone.openApp({user});
  await fillField(page, 'Full name, as registered', '  Zoë  O’Brien-Trần ');
  await page.getByRole('radio', {name: 'Specialist'}).click();
  const specialtyButton = page.getByRole('button', {name: 'Specialty'});
  await expect(specialtyButton).toBeInViewport({ratio: 1});
  await expectAccessible(page);
  await specialtyButton.click();
  await page.getByRole('radio', {name: 'Orthodontics'}).click();
  await pressButton(page, 'Continue');

  await fillField(page, 'Registration number', ' den 000-123 4567');
  await page.getByRole('radio', {name: 'On or after'}).click();
  const dateButton = page.getByRole('button', {name: 'First registration date'});
  await expect(dateButton).toBeInViewport({ratio: 1});
  await expectAccessible(page);
  await dateButton.click();
  await phone.pickDate(getDate());
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', {name: 'Your CPD cycle'})).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Start my logbook');

  await expect(page.getByRole('button', {name: 'Add manually'})).toBeInViewport({ratio: 1});
  expect(await api.request('GET', '/me', {user})).toMatchObject({
    fullName: 'Zoë O’Brien-Trần',
    division: 'orthodontics',
    registrationNo: 'DEN0001234567',
    firstRegistrationDate: getDate(),
  });
});

test('onboarding that fails offline is finished after a restart, without retyping', async ({page, phone, api}) => {
  await phone.openApp({user: await api.createUser({profile: null}), state: {isOffline: true}});
  await completeOnboarding(page);
  await expect(page.getByRole('alert')).toContainText('No network');

  await phone.goOnline();
  await phone.restartApp();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', {name: 'Your registration'})).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start my logbook');

  await expect(page.getByRole('heading', {name: 'Hi Mia'})).toBeVisible();
});

test('an email that is corrected on step 1 is confirmed by its link, and keeps the password', async ({
  page,
  phone,
  api,
}) => {
  const user = await api.createUser({profile: null});
  const email = createEmail();
  await phone.openApp({user});

  await pressButton(page, 'Change email');
  await fillField(page, 'New email', email);
  await expectAccessible(page);
  await pressButton(page, 'Send confirmation link');
  await expect(page.getByText(`Confirmation link sent to ${email}`, {exact: true})).toBeVisible();
  await phone.openLink((await api.waitForMail(email)).link);

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  expect(await api.signIn({email, password: user.password})).toHaveProperty('accessToken');
});
