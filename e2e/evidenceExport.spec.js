const {buildPdfFile, expect, expectAccessible, getDate, test} = require('./fixtures');
const {pressButton} = require('./support/activityScreens');
const {openReports, sharePdf} = require('./support/reportScreens');
const {buildCertificatePdf, buildProgramPhoto} = require('./support/evidenceFiles');

test('exports the summary, an index and the labelled evidence as one PDF', async ({page, phone, api}) => {
  const certificate = await buildCertificatePdf({name: 'Chứng nhận.pdf', pageCount: 2});
  const activities = [
    {title: 'Journal reading', endDate: getDate()},
    {title: 'Restorative conference', endDate: getDate(), files: [certificate, await buildProgramPhoto(page)]},
  ];
  await openReports({page, phone}, {user: await api.createUser({activities})});

  await pressButton(page, 'Export with 2 evidence files');
  await expect(page.getByText('Page 1 of 5')).toBeVisible({timeout: 60000});
  await expectAccessible(page);
  const {name, pageTexts} = await sharePdf({page, phone});

  expect(name).toMatch(/^CPD-evidence-\d{4}-\d{4}-DEN0001234567\.pdf$/);
  expect(pageTexts).toEqual([
    expect.stringMatching(/CPD summary.*Restorative conference.*2 files/),
    expect.stringContaining('2 Restorative conference File 1: Chứng nhận.pdf Pages 3–4 File 2: Program.jpg Page 5'),
    expect.stringMatching(/Certificate of attendance.*Part 1.*Activity 2/),
    expect.stringMatching(/Certificate of attendance.*Part 2.*Activity 2/),
    expect.stringMatching(/Activity 2.*File 2 of 2/),
  ]);
});

test('an export that the connection stopped starts again on Retry', async ({page, phone, api}) => {
  const user = await api.createUser({activities: [{files: [await buildPdfFile()]}]});
  await openReports({page, phone}, {user, state: {isOffline: true}});
  await pressButton(page, 'Export with 1 evidence file');
  await expect(page.getByText('This export needs a connection')).toBeVisible();
  await expectAccessible(page);
  await page.route('**/api/evidence-exports/*', route => route.fulfill({json: {status: 'queued'}}));

  await phone.goOnline();
  await pressButton(page, 'Retry');

  await expect(page.getByRole('progressbar', {name: 'Waiting to start'})).toBeVisible();
  await expectAccessible(page);
});
