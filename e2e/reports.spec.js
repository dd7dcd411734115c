const {expect, expectAccessible, getDate, readPdf, test} = require('./fixtures');

const ACTIVITIES = [
  {title: 'Rotary endodontics', hours: 6.5, notes: 'Private note'},
  {title: 'Practice finance', hours: 1.25, category: 'non_clinical'},
  {title: 'Medical emergencies', hours: 3},
];

async function exportSummary({page, phone}) {
  await page.getByRole('tab', {name: 'Reports'}).click();
  await page.getByRole('button', {name: 'Export PDF'}).click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  const {name, buffer} = await phone.getSharedFile(() => page.getByRole('button', {name: 'Share PDF'}).click());
  return {name, ...(await readPdf(buffer))};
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
