const {buildPdfFile, expect, expectAccessible, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');
const {openCvEditor, sharePdf} = require('./support/reportScreens');

test('a CV written offline prints what was chosen, and reaches the server later', async ({page, phone, api}) => {
  const files = [await buildPdfFile()];
  const user = await api.createUser({
    profile: {fullName: 'Dr Mia Nguyễn'},
    activities: [
      {title: 'Rotary endodontics', hours: 6.5, endDate: '2026-03-14', files},
      {title: 'Crowns & <bridges>', hours: 3, endDate: '2024-08-02', files},
      {title: 'Practice finance', endDate: '2026-02-01', files},
      {title: 'Journal reading', endDate: '2026-01-05'},
    ],
  });
  await openCvEditor({page, phone}, {user, state: {isOffline: true}});

  await pressButton(page, 'Add a qualification');
  await page.getByRole('textbox', {name: 'Qualification'}).fill('BDS, University of Adelaide, 2016');
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Choose activities');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', {name: /Practice finance/}).click();
  await expectAccessible(page);
  await pressButton(page, 'Save');
  await page.getByRole('textbox', {name: 'Professional summary'}).fill('Ten years in general practice.');
  await expectAccessible(page);
  await pressButton(page, 'Preview CV');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  const {name, text} = await sharePdf({page, phone});

  expect(name).toBe('CV-Dr-Mia-Nguyen.pdf');
  expect(text).toMatch(/Dr Mia Nguyễn General dentist.*DEN0001234567/);
  expect(text).toContain('Ten years in general practice.');
  expect(text).toContain('BDS, University of Adelaide, 2016');
  expect(text).toContain('9.5 hours in 2 activities');
  expect(text).toMatch(/2026 6\.5 hours/);
  expect(text).toMatch(/Rotary endodontics.*Crowns & <bridges>/);
  expect(text).not.toMatch(/Practice finance|Journal reading/);

  await phone.goOnline();
  await expect
    .poll(() => api.request('GET', '/cv-profile', {user}))
    .toEqual({
      editTimes: expect.any(Object),
      summary: 'Ten years in general practice.',
      qualifications: ['BDS, University of Adelaide, 2016'],
      includedActivityIds: [user.activities[0].id, user.activities[1].id],
    });
});
