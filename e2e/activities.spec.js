const {expect, expectAccessible, getDate, test} = require('./fixtures');
const {scaleText} = require('./screenshots/scaleText');
const {openActivitiesTab, openActivity, pressButton} = require('./support/activityScreens');
const {buildCertificatePdf} = require('./support/evidenceFiles');

test('a 2-hour clinical webinar adds 2 clinical hours and is listed as manual', async ({page, phone, api}) => {
  const user = await api.createUser();
  await phone.openApp({user});

  await pressButton(page, 'Add manually');
  await page.getByRole('textbox', {name: 'Title'}).fill('Infection prevention update');
  await page.getByRole('radio', {name: 'Webinar'}).click();
  await page.getByRole('radio', {name: /^Clinical/}).click();
  await page.getByRole('textbox', {name: 'Hours'}).fill('2');
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await expect(page.getByLabel('2 of 60 hours logged')).toBeVisible();
  await expect(page.getByRole('progressbar', {name: /^Clinical.* 2 /})).toBeVisible();
  await openActivitiesTab(page);
  const row = page.getByTestId('activity-list').getByRole('button', {name: 'Infection prevention update'});
  await expect(row).toContainText('Manual');
  await expect(row).not.toContainText('Verified');
  await expectAccessible(page);
  await expect
    .poll(() => api.listActivities(user))
    .toMatchObject([{type: 'webinar', category: 'clinical', hours: 2, source: 'manual', verified: false}]);
});

test('an end date before the start date blocks saving with an inline error', async ({page, phone, api}) => {
  const user = await api.createUser();
  await phone.openApp({user});

  await pressButton(page, 'Add manually');
  await page.getByRole('textbox', {name: 'Title'}).fill('Infection prevention update');
  await page.getByRole('radio', {name: /^Clinical/}).click();
  await page.getByRole('textbox', {name: 'Hours'}).fill('2');
  await page.getByRole('button', {name: /^End date/}).click();
  await phone.pickDate(getDate(-1));
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The end date can’t be before the start date.');
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Infection prevention update');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', {name: 'No activities yet'})).toBeVisible();
});

test('deleting an activity removes it and its files, and the totals drop', async ({page, phone, api}) => {
  const user = await api.createUser({
    activities: [
      {title: 'Rotary endodontics', hours: 6.5, files: [await buildCertificatePdf()]},
      {title: 'CPR refresher', hours: 2},
    ],
  });
  const [evidence] = user.activities[0].evidence;
  await phone.openApp({user});
  await expect(page.getByLabel('8.5 of 60 hours logged')).toBeVisible();

  await openActivity(page, 'Rotary endodontics');
  await expectAccessible(page);
  await pressButton(page, 'Delete activity');
  await expect(page.getByRole('alertdialog')).toContainText('“Rotary endodontics” (6.5 h) and its 1 file');
  await pressButton(page, 'Delete');

  await expect(page.getByText('1 activity · 2 h')).toBeVisible();
  await page.getByRole('tab', {name: 'Dashboard'}).click();
  await expect(page.getByLabel('2 of 60 hours logged')).toBeVisible();
  await expect.poll(() => api.listActivities(user)).toMatchObject([{title: 'CPR refresher'}]);
  await expect(api.request('GET', `/evidence/${evidence.id}`, {user})).rejects.toThrow('answered 404');
});

test('a row gives its title the whole line when its hours are wide at 200% text', async ({page, phone, api}) => {
  await phone.openApp({user: await api.createUser({activities: [{title: 'Restorative dentistry', hours: 11.25}]})});
  await openActivitiesTab(page);
  const row = page.getByTestId('activity-list').getByRole('button', {name: 'Restorative dentistry'});
  await row.waitFor();

  await page.evaluateHandle(scaleText, 2);

  const titleBox = await row.getByText('Restorative dentistry').boundingBox();
  const hoursBox = await row.getByText('11.25 h').boundingBox();
  expect(hoursBox.y).toBeGreaterThan(titleBox.y);
});
