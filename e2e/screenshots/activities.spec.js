const {randomUUID} = require('node:crypto');
const {LIMITS} = require('cpd-rules');
const {attachFiles, openActivitiesTab, openActivity, pressButton} = require('../support/activityScreens');
const {buildCertificatePdf, buildProgramPhoto} = require('../support/evidenceFiles');
const {expect, getDate, test} = require('./fixtures');

const CONFERENCE = {
  title: 'Restorative dentistry conference',
  providerName: 'Coastal Dental Learning',
  type: 'conference',
  hours: 11,
  startDate: getDate(-5),
  endDate: getDate(-4),
  learningOutcome: 'When to choose an onlay over a full crown for a cracked molar, and how to bond it.',
};
const LONG_TITLE =
  'Contemporary management of medication-related osteonecrosis of the jaw in general practice: a multidisciplinary update';

async function buildLogbook(page) {
  const certificate = await buildCertificatePdf();
  return [
    {title: 'Rotary endodontics hands-on', providerName: 'Harbour Dental Institute', hours: 6.5, files: [certificate]},
    {
      title: 'Infection prevention update',
      providerName: '',
      type: 'webinar',
      endDate: getDate(-1),
      files: [certificate],
    },
    {
      title: 'Leading a practice team',
      providerName: 'Banksia Study Club',
      category: 'non_clinical',
      hours: 2.5,
      endDate: getDate(-2),
    },
    {...CONFERENCE, files: [certificate, await buildProgramPhoto(page)]},
    {title: 'Periodontal staging: journal reading', providerName: '', type: 'reading', hours: 1, endDate: getDate(-6)},
    {
      title: LONG_TITLE,
      providerName: 'The Australasian Society for Oral Medicine and Special Needs Dentistry, Northern Rivers Branch',
      type: 'other',
      hours: 13.75,
      endDate: getDate(-7),
      notes:
        'Ask about antiresorptive therapy before every extraction.\n\nFollow up the referral pathway with Dr Chen.',
    },
  ];
}

/** Changes what the phone pulls, for states that are slow to arrange through the API. */
function changePulledActivities(page, changeActivities) {
  return page.route('**/api/sync*', async route => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({response, json: {...body, activities: changeActivities(body.activities)}});
  });
}

test('list', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({activities: await buildLogbook(page)})});
  await openActivitiesTab(page);
  await capture('list');

  await page.getByRole('button', {name: /^Cycle/}).click();
  await capture('list-cycle-sheet');
  await page.getByRole('radio', {name: '2022–2025'}).click();
  await capture('list-empty-cycle');

  await page.getByRole('searchbox').fill('endodontics');
  await capture('list-no-results');

  await page.getByRole('tab', {name: 'Reports'}).click();
  await page.getByRole('button', {name: 'have no provider'}).click();
  await capture('list-selection');
});

test('empty list', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser()});
  await openActivitiesTab(page);
  await capture('list-empty');
});

test('list before the first pull', async ({page, phone, api, capture}) => {
  const user = await api.createUser();
  const heldRoutes = [];
  await page.route('**/api/sync*', route => heldRoutes.push(route));
  await phone.openApp({user, isSynced: false});
  await openActivitiesTab(page);
  await capture('list-loading');

  await page.route('**/api/sync*', route => route.abort());
  await Promise.allSettled(heldRoutes.map(route => route.abort()));
  await expect(page.getByText('Your logbook isn’t here yet')).toBeVisible();
  await capture('list-not-pulled');
});

test('detail', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({activities: await buildLogbook(page)})});
  await openActivity(page, CONFERENCE.title);
  await capture('detail');
  await pressButton(page, 'Delete activity');
  await capture('detail-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await openActivity(page, LONG_TITLE);
  await capture('detail-long-text');
});

test('new activity', async ({page, phone, api, capture}) => {
  await phone.openApp({user: await api.createUser({activities: [CONFERENCE, {}]})});
  await pressButton(page, 'Add manually');
  await capture('form-empty');
  await capture('form-category', {scrollTo: page.getByRole('radiogroup', {name: 'Category'})});

  await page.getByRole('button', {name: /^End date/}).click();
  await phone.pickDate(getDate(-1));
  await pressButton(page, 'Save');
  await capture('form-errors', {scrollTo: page.getByText('Enter the hours.')});

  await page.getByRole('textbox', {name: 'Title'}).fill('Medical emergencies in the dental chair');
  await pressButton(page, 'Use Yarra Clinical Education');
  await page.getByRole('radio', {name: /^Clinical/}).click();
  for (const name of [/^Start date/, /^End date/]) {
    await page.getByRole('button', {name}).click();
    await phone.pickDate('2024-05-30');
  }
  await page.getByRole('textbox', {name: 'Hours'}).fill('2');
  await capture('form-earlier-cycle', {scrollTo: page.getByRole('textbox', {name: 'Hours'})});

  await attachFiles({page, phone}, [await buildCertificatePdf(), await buildProgramPhoto(page)]);
  await capture('form-evidence', {scrollTo: page.getByRole('button', {name: 'Save and add another'})});

  await phone.updateState({isStorageFull: true});
  await pressButton(page, 'Save');
  await capture('form-storage-full');

  await phone.updateState({isStorageFull: false});
  await pressButton(page, 'Save and add another');
  await capture('form-add-another');
});

test('full logbook', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: [{}]});
  const repeatToLimit = activity =>
    Array.from({length: LIMITS.activitiesPerUser}, () => ({...activity, id: randomUUID()}));
  await changePulledActivities(page, activities => activities.flatMap(repeatToLimit));
  await phone.openApp({user, isSynced: false});
  await pressButton(page, 'Add manually');
  await expect(page.getByText('Your logbook is at its limit')).toBeVisible();
  await capture('form-logbook-full');
});

test('verified activity', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: [CONFERENCE]});
  const scanFields = {source: 'qr', verified: true, scanLat: -28.0167, scanLng: 153.4};
  await changePulledActivities(page, activities => activities.map(activity => ({...activity, ...scanFields})));
  await phone.openApp({user, isSynced: false});
  await openActivity(page, CONFERENCE.title);
  await capture('detail-verified');

  await pressButton(page, 'Edit activity');
  await capture('form-verified');
  await pressButton(page, 'Add a quarter hour');
  await pressButton(page, 'Save');
  await capture('form-verified-warning');
});

test('sync problems', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: [CONFERENCE, {title: 'CPR refresher'}]});
  const [conference, refresher] = user.activities;
  await phone.openApp({user});
  await phone.goOffline();
  for (const {title} of user.activities) {
    await openActivity(page, title);
    await pressButton(page, 'Edit activity');
    await pressButton(page, 'Add a quarter hour');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  }
  await capture('list-offline');

  await api.request('DELETE', `/activities/${refresher.id}`, {user});
  await page.route(`**/api/activities/${conference.id}`, route =>
    route.fulfill({status: 422, json: {error: 'validation_failed', fields: {endDate: 'endDate is in the future'}}}),
  );
  await phone.goOnline();
  await expect(page.getByTestId('activity-list')).toContainText('2 items couldn’t be backed up');
  await capture('list-sync-problems');

  await pressButton(page, 'Review');
  await capture('sync-problems');
  await page.getByRole('button', {name: conference.title}).click();
  await capture('detail-rejected');
  await pressButton(page, 'Back');
  await page.getByRole('button', {name: refresher.title}).click();
  await capture('detail-deleted-elsewhere');
});

test('activity changed and deleted while its form is open', async ({page, phone, api, capture}) => {
  const user = await api.createUser({activities: [CONFERENCE]});
  await phone.openApp({user});
  await openActivity(page, CONFERENCE.title);
  await pressButton(page, 'Edit activity');

  const [activity] = user.activities;
  const data = {...activity, hours: 12, updatedAt: new Date().toISOString()};
  await api.request('PUT', `/activities/${activity.id}`, {user, data});
  await phone.resumeApp();
  await expect(page.getByText('was just changed on another phone')).toBeVisible();
  await capture('form-changed-elsewhere');

  await api.request('DELETE', `/activities/${activity.id}`, {user});
  await phone.resumeApp();
  await expect(page.getByRole('button', {name: 'Save as new'})).toBeVisible();
  await capture('form-deleted-elsewhere');
  await pressButton(page, 'Cancel');
  await capture('detail-missing');
});
