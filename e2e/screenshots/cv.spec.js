const {SAMPLE_CV_PROFILE, buildCvActivities} = require('../support/sampleCv');
const {pressButton} = require('../support/activityScreens');
const {openCvEditor} = require('../support/reportScreens');
const {buildPdfFile, expect, expectAccessible, test} = require('./fixtures');

test('an empty CV', async ({page, phone, api, capture}) => {
  await openCvEditor({page, phone}, {user: await api.createUser()});
  await expect(page.getByText('Nothing to list yet')).toBeVisible();
  await capture('empty');

  await pressButton(page, 'Add a qualification');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter the qualification.')).toBeVisible();
  await capture('qualification-error');
  await pressButton(page, 'Close');

  await page.getByRole('textbox', {name: 'Professional summary'}).fill('Experienced dentist. '.repeat(200));
  await expect(page.getByText(/4,000 characters or fewer/)).toBeVisible();
  await capture('summary-too-long');
});

test('a filled CV', async ({page, phone, api, capture}) => {
  const files = [await buildPdfFile()];
  const activities = buildCvActivities(7).map(({title, providerName, type, hours, endDate}, index) => ({
    title,
    providerName,
    type,
    hours,
    endDate,
    files: index === 2 ? [] : files,
  }));
  const user = await api.createUser({activities});
  await api.request('PUT', '/cv-profile', {user, data: SAMPLE_CV_PROFILE});
  await openCvEditor({page, phone}, {user});
  await expect(page.getByText('No activities chosen yet')).toBeVisible();
  await capture('editor');
  await capture('none-chosen', {scrollTo: page.getByRole('button', {name: 'Choose activities'})});
  await expectAccessible(page);

  await pressButton(page, 'Reorder');
  await capture('reorder', {scrollTo: page.getByRole('button', {name: /Move up: Bachelor/})});
  await pressButton(page, 'Done');
  await pressButton(page, /Bachelor of Dental Surgery/);
  await capture('qualification');
  await pressButton(page, 'Close');

  await pressButton(page, 'Preview CV');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await capture('preview-without-activities');
  await pressButton(page, 'Choose activities');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', {name: /Restorative dentistry congress/}).click();
  await capture('choose');
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('implants');
  await capture('no-results');
  await pressButton(page, 'Save');
  await capture('chosen', {scrollTo: page.getByText('2025', {exact: true})});

  await pressButton(page, 'Preview CV');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await capture('preview');
});

test('the CV before the first pull', async ({page, phone, api, capture}) => {
  await openCvEditor({page, phone}, {user: await api.createUser(), isSynced: false, state: {isOffline: true}});
  await expect(page.getByRole('heading', {name: 'Your logbook hasn’t reached this phone'})).toBeVisible();
  await capture('not-pulled');
});
