const {pressButton} = require('../support/activityScreens');
const {openReports, selectCycle} = require('../support/reportScreens');
const {buildPdfFile, expect, expectAccessible, getDate, test} = require('./fixtures');

async function openUserReports({page, phone, api}, userOptions) {
  await openReports({page, phone}, {user: await api.createUser(userOptions)});
}

test('reports and the summary preview', async ({page, phone, api, capture}) => {
  const files = [await buildPdfFile()];
  await openUserReports(
    {page, phone, api},
    {
      activities: [
        {title: 'Rotary endodontics hands-on', hours: 6.5, files},
        {title: 'Leading a practice team', hours: 2.5, category: 'non_clinical', files},
        {title: 'Medical emergencies in the dental chair', hours: 3},
        {title: 'Infection prevention update', type: 'webinar'},
      ],
    },
  );
  await capture('reports');
  await expectAccessible(page);

  let releasePrinter;
  const printerReleased = new Promise(resolve => (releasePrinter = resolve));
  await page.route('**/print-pdf', route => printerReleased.then(() => route.fulfill({body: 'not a PDF'})), {times: 1});
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Preparing your PDF…')).toBeVisible();
  await capture('generating');
  releasePrinter();
  await expect(page.getByText('Couldn’t create the PDF')).toBeVisible();
  await capture('failed');
  await pressButton(page, 'Retry');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await capture('preview');

  await pressButton(page, 'Back');
  await phone.goOffline();
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await capture('preview-offline');
});

test('an audit check with problems', async ({page, phone, api, capture}) => {
  await openUserReports(
    {page, phone, api},
    {
      profile: {firstRegistrationDate: getDate(), registrationExpiry: getDate(-1)},
      activities: [
        {title: 'Practice management', category: 'non_clinical', hours: 20, providerName: ''},
        {title: 'CPR refresher', endDate: getDate(-1)},
        {title: 'CPR refresher', endDate: getDate(-1)},
      ],
    },
  );
  await capture('audit-problems', {scrollTo: page.getByText('Create CV')});
});

test('the question before exporting an earlier cycle', async ({page, phone, api, capture}) => {
  await openUserReports({page, phone, api});
  await capture('empty');
  await pressButton(page, /^Cycle: /);
  await capture('cycles');
  await page.getByRole('radio', {name: /2022–2025/}).click();
  await capture('earlier-cycle');
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('Were you registered for all of 2022–2025?')).toBeVisible();
  await capture('question');
  await pressButton(page, 'No, I first registered later');
  await pressButton(page, /First registration date/);
  await phone.pickDate('2024-06-15');
  await capture('question-date');
  await expectAccessible(page);
});

test('hours met, and a cycle that ended short', async ({page, phone, api, capture}) => {
  const files = [await buildPdfFile()];
  const activities = [
    ...['Implant residency', 'Restorative congress', 'Oral surgery'].map(title => ({title, hours: 21, files})),
    {title: 'Orthodontics for general practice', hours: 20, endDate: '2024-08-02', files},
  ];
  await openUserReports({page, phone, api}, {profile: {firstRegistrationDate: '2015-01-12'}, activities});
  await capture('hours-met');
  await selectCycle(page, '2022–2025');
  await capture('ended-short');
});

test('a phone before its first pull', async ({page, phone, api, capture}) => {
  await page.route('**/api/sync*', route => route.abort());
  await openReports({page, phone}, {user: await api.createUser(), isSynced: false});
  await capture('not-pulled');
  await pressButton(page, 'Export PDF');
  await expect(page.getByRole('heading', {name: 'Your logbook hasn’t reached this phone'})).toBeVisible();
  await capture('preview-not-pulled');
  await page.route('**/api/sync*', () => {});
  await pressButton(page, 'Retry');
  await expect(page.getByText('Your logbook is still downloading')).toBeVisible();
  await capture('preview-pulling');
});
