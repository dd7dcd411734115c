const {test, expect, getDate} = require('./fixtures');

function getButton(page, name) {
  return page.getByRole('button', {name}).last();
}

test('onboarding steps', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({profile: null})});
  await getButton(page, 'Continue').click();
  await capture('about-error');
  await page.getByLabel('Full name, as registered').fill('Mia Tran');
  await capture('about');

  await page.getByRole('radio', {name: 'Specialist'}).click();
  await getButton(page, 'Specialty').click();
  await capture('specialty-sheet');
  await page.getByRole('radio', {name: 'Oral and maxillofacial pathology'}).click();
  await capture('about-specialist', {scrollTo: getButton(page, 'Specialty')});
  await getButton(page, 'Continue').click();

  await page.getByLabel('Registration number').fill('DEN000123');
  await getButton(page, 'Continue').click();
  await capture('registration-error');
  await page.getByLabel('Registration number').fill('DEN0001234567');
  await capture('registration');
  await getButton(page, 'Continue').click();
  await capture('cycle');

  await getButton(page, 'Back').click();
  await page.getByLabel('Registration number').fill('ABC1234567890');
  await getButton(page, 'Registration expires').click();
  await phone.pickDate(getDate(-60));
  await page.getByRole('radio', {name: 'On or after'}).click();
  await getButton(page, 'First registration date').click();
  await phone.pickDate(getDate());
  await capture('registration-hints');
  await capture('registration-date', {scrollTo: page.getByText('not your last renewal')});
  await getButton(page, 'Continue').click();
  await capture('cycle-estimate');

  await phone.goOffline();
  await getButton(page, 'Start my logbook').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('cycle-save-failed');
});

test('the account during onboarding', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({profile: null})});
  await capture('about-account', {scrollTo: getButton(page, 'Sign out')});
  await getButton(page, 'Change email').click();
  await capture('change-email');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await capture('sign-out');
});
