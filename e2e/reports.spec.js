const {expect, expectAccessible, getDate, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');
const {openReports, openReportsTab, selectCycle, sharePdf} = require('./support/reportScreens');

const ACTIVITIES = [
  {title: 'Rotary endodontics', hours: 6.5, notes: 'Private note'},
  {title: 'Practice finance', hours: 1.25, category: 'non_clinical'},
  {title: 'Medical emergencies', hours: 3},
];

async function exportSummary({page, phone}) {
  await openReportsTab(page);
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  return sharePdf({page, phone});
}

test('the PDF report lists 3 rows, and its totals match the dashboard', async ({page, phone, api}) => {
  await phone.openApp({user: await api.createUser({activities: ACTIVITIES})});
  await expect(page.getByLabel('10.75 of 60 hours logged')).toBeVisible();
  await expect(page.getByText('49.25 h', {exact: true})).toBeVisible();
  await expect(page.getByText('38.5 h to go')).toBeVisible();

  const {name, text} = await exportSummary({page, phone});

  expect(name).toMatch(/^CPD-summary-\d{4}-\d{4}-DEN0001234567\.pdf$/);
  expect(text.match(/Rotary endodontics|Practice finance|Medical emergencies/g)).toHaveLength(3);
  expect(text).toContain('Activities (3)');
  expect(text).toContain('at least 48 9.5 38.5');
  expect(text).toContain('Total 60 10.75 49.25');
  expect(text).not.toContain('Private note');
  await expectAccessible(page);
});

test('the summary exports in airplane mode after a restart', async ({page, phone, api}) => {
  await phone.openApp({user: await api.createUser({activities: [{title: 'CPR refresher', endDate: getDate()}]})});
  await expect(page.getByLabel('2 of 60 hours logged')).toBeVisible();
  await phone.goOffline();
  await phone.restartApp();

  const {text} = await exportSummary({page, phone});

  expect(text).toContain('CPR refresher');
});

test('a recent graduate’s earlier cycle is pro-rated after one question', async ({page, phone, api}) => {
  await openReports({page, phone}, {user: await api.createUser({activities: [{hours: 20, endDate: '2025-03-14'}]})});
  await selectCycle(page, '2022–2025');
  await pressButton(page, /Registered for this whole cycle/);
  await expectAccessible(page);
  await pressButton(page, 'No, I first registered later');
  await pressButton(page, /First registration date/);
  await phone.pickDate('2024-06-15');
  await expectAccessible(page);
  await pressButton(page, 'Save and continue');

  const {text} = await sharePdf({page, phone});

  expect(text).toContain('Cycle ended short. An estimated 10 hours were outstanding');
});

test('each line of the audit check opens its fix', async ({page, phone, api}) => {
  const user = await api.createUser({
    profile: {firstRegistrationDate: getDate(), registrationExpiry: getDate(-1)},
    activities: [
      {title: 'Practice management', providerName: ''},
      {title: 'CPR refresher', endDate: getDate(-1)},
      {title: 'CPR refresher', endDate: getDate(-1)},
    ],
  });
  await openReports({page, phone}, {user});
  await expectAccessible(page);

  for (const [line, destination] of [
    [/h outstanding/, page.getByRole('heading', {name: 'Courses'})],
    [/3 activities have no evidence/, page.getByRole('heading', {name: 'Activities'})],
    [/2 activities look like duplicates/, page.getByText('Likely duplicates')],
    [/2 activities from before you registered/, page.getByText('Before first registration')],
  ]) {
    await pressButton(page, line);
    await expect(destination).toBeVisible();
    await openReportsTab(page);
  }
  await pressButton(page, /Registration expiry has passed/);
  await expect(page.getByRole('textbox', {name: 'Registration number'})).toBeVisible();
  await pressButton(page, /^(Back|Close)$/);
  await pressButton(page, /1 activity has no provider/);
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Practice management');
});

test('a summary that fails to print is made again on Retry', async ({page, phone, api}) => {
  await openReports({page, phone}, {user: await api.createUser({activities: ACTIVITIES})});
  const printRoute = new Promise(resolve => page.route('**/print-pdf', resolve, {times: 1}));

  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Preparing your PDF…')).toBeVisible();
  await expectAccessible(page);
  await (await printRoute).fulfill({body: 'not a PDF'});
  await expect(page.getByText('Couldn’t create the PDF')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Retry');

  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});
