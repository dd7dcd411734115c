const {getCycleForDate, addDays} = require('cpd-rules');
const {createConfirmedUser, signIn} = require('../support/accountScreens');
const {test, expect, getDate} = require('./fixtures');

const cycle = getCycleForDate(getDate());

/** Returns a date `dayCount` days ago, or the first day of the cycle when that is later. */
function getDateInCycle(dayCount) {
  return [cycle.startDate, getDate(-dayCount)].sort().at(-1);
}

function buildHours(category, hourList) {
  return hourList.map((hours, index) => ({category, hours, endDate: getDateInCycle(index * 9)}));
}

async function openDashboard({page, phone, api}, options) {
  await phone.openApp({user: await createConfirmedUser(api, options), permissions: {notifications: 'granted'}});
  await expect(page.getByRole('img', {name: 'hours logged'})).toBeVisible();
}

test('empty', async ({page, phone, api, capture}) => {
  await openDashboard({page, phone, api});
  await capture('empty');
});

test('filled and offline', async ({page, phone, api, capture}) => {
  const activities = [
    ['Rotary endodontics hands-on', 'Harbour Dental Institute', 'course', 'clinical', 6.5],
    ['Infection prevention update', 'Yarra Clinical Education', 'webinar', 'clinical', 2],
    ['Leading a practice team', 'Banksia Study Club', 'course', 'non_clinical', 4],
    ['Restorative dentistry conference', 'Coastal Dental Learning', 'conference', 'clinical', 14],
    ['Periodontal staging: journal reading', 'Self-directed', 'reading', 'clinical', 1],
  ].map(([title, providerName, type, category, hours], index) => ({
    title,
    providerName,
    type,
    category,
    hours,
    endDate: getDateInCycle(38 + index * 27),
  }));
  await openDashboard({page, phone, api}, {activities});
  await capture('filled');
  await capture('recent-activities', {scrollTo: page.getByText('Periodontal staging')});
  await phone.goOffline();
  await capture('offline', {scrollTo: page.getByText('Hi Mia')});
});

test('hours met', async ({page, phone, api, capture}) => {
  await openDashboard({page, phone, api}, {activities: buildHours('clinical', [24, 24, 24, 24, 6.25])});
  await capture('hours-met');
});

test('clinical shortfall', async ({page, phone, api, capture}) => {
  const activities = [...buildHours('clinical', [20, 20]), ...buildHours('non_clinical', [20])];
  await openDashboard({page, phone, api}, {activities});
  await capture('clinical-shortfall');
});

test('long text and an estimate', async ({page, phone, api, capture}) => {
  const profile = {fullName: 'Dr Anastasia-Wilhelmina-Konstantina Papadopoulos', firstRegistrationDate: getDate()};
  const activities = [
    {title: 'Maxillofacial'.repeat(9), providerName: 'Australasian College '.repeat(5), hours: 12.75},
  ];
  await openDashboard({page, phone, api}, {profile, activities});
  await capture('long-text');
});

test('cycle ended short', async ({page, phone, api, capture}) => {
  await phone.setTime(`${addDays(cycle.endDate, 2)}T01:00:00Z`);
  await openDashboard({page, phone, api}, {activities: buildHours('clinical', [20, 20])});
  await capture('cycle-ended-short');
});

test('the seeded account', async ({page, phone, capture}) => {
  const {TEST_ACCOUNTS, TEST_PASSWORD} = await import('../../dev/server/testAccounts.js');
  await phone.openApp();
  await signIn(page, {email: TEST_ACCOUNTS.mia.email, password: TEST_PASSWORD});
  await expect(page.getByRole('img', {name: 'hours logged'})).toBeVisible();
  await capture('seeded');
  for (const tabName of ['Activities', 'Courses', 'Reports']) {
    await page.getByRole('tab', {name: tabName}).click();
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeHidden();
    await capture(`seeded-${tabName.toLowerCase()}`);
  }
});

test('a new account with several prompts', async ({page, phone, api, capture}) => {
  const user = await api.createUser({profile: {registrationExpiry: getDate(-1)}, activities: [{hours: 2}]});
  await phone.openApp({user, state: {isOffline: true}});
  await expect(page.getByText('Have you renewed')).toBeVisible();
  await capture('prompts');
  await capture('prompts-scrolled', {scrollTo: page.getByText('Recent activities')});
});

test('before the first pull', async ({page, phone, api, capture}) => {
  const heldRoutes = [];
  await page.route('**/api/sync*', route => heldRoutes.push(route));
  await phone.openApp({user: await api.createUser(), isSynced: false});
  await expect(page.getByText('Getting your logbook')).toBeVisible();
  await capture('loading');
  await phone.goOffline();
  await heldRoutes[0].abort();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('first-pull-failed');
});

test('an activity from before first registration', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({profile: {firstRegistrationDate: getDate()}})});
  await page.getByRole('button', {name: 'Add manually'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Medical emergencies in the dental chair');
  await page.getByRole('radio', {name: /^Clinical/}).click();
  await page.getByRole('button', {name: /^Start date/}).click();
  await phone.pickDate(getDateInCycle(7));
  await page.getByRole('textbox', {name: 'Hours'}).fill('3');
  await capture('before-registration-form', {scrollTo: page.getByText(/^You first registered on/)});
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText(/from before you first registered/)).toBeVisible();
  await capture('before-registration');
});
