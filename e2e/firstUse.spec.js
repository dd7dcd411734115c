const {getCycleForDate} = require('cpd-rules');
const moment = require('moment');
const {PASSWORD, createEmail, expect, expectAccessible, getDate, readPdf, test} = require('./fixtures');
const {completeOnboarding, createAccount, fillField} = require('./support/accountScreens');
const {pressButton} = require('./support/activityScreens');

const ACTIVITIES = [
  {title: 'Rotary endodontics', category: /^Clinical/, hours: '6.5'},
  {title: 'Practice finance', category: /^Non-clinical/, hours: '1.25'},
  {title: 'Medical emergencies', category: /^Clinical/, hours: '3'},
];

async function addActivity(page, {title, category, hours}) {
  await pressButton(page, 'Add manually');
  await fillField(page, 'Title', title);
  await page.getByRole('radio', {name: category}).click();
  await fillField(page, 'Hours', hours);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: title})).toBeVisible();
}

test('signing up with ABC1234567890 shows the current cycle, 0 hours and the empty state', async ({page, phone}) => {
  const {startDate, endDate} = getCycleForDate(getDate());
  const expectedDates = [startDate, endDate].map(date => moment(date).format('D MMM YYYY')).join(' – ');
  await phone.openApp();
  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Create an account');
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await createAccount(page, {email: createEmail(), password: PASSWORD});
  await completeOnboarding(page, {registrationNo: 'ABC1234567890'});

  await expect(page.getByText(expectedDates)).toBeVisible();
  await expect(page.getByLabel('0 of 60 hours logged')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'No activities yet'})).toBeVisible();
  await expectAccessible(page);
});

test('a new user’s three activities survive a restart and match the exported PDF', async ({page, phone}) => {
  await phone.openApp();
  await createAccount(page, {email: createEmail(), password: PASSWORD});
  await completeOnboarding(page);
  for (const activity of ACTIVITIES) {
    await addActivity(page, activity);
  }

  await phone.restartApp();

  await expect(page.getByLabel('10.75 of 60 hours logged')).toBeVisible();
  for (const {title} of ACTIVITIES) {
    await expect(page.getByRole('button', {name: title})).toBeVisible();
  }
  await page.getByRole('tab', {name: 'Reports'}).click();
  await pressButton(page, 'Export PDF');
  const {buffer} = await phone.getSharedFile(() => pressButton(page, 'Share PDF'));
  const {text} = await readPdf(buffer);
  expect(text).toContain('Activities (3)');
  for (const {title, hours} of ACTIVITIES) {
    expect(text).toMatch(new RegExp(`${title}\\D+${Number(hours).toFixed(2)} `));
  }
  expect(text).toContain('Total 60 10.75 49.25');
});
