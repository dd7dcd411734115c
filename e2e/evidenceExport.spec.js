const {test, expect, expectAccessible, getDate, readPdf} = require('./fixtures');
const {buildCertificatePdf, buildProgramPhoto} = require('./support/evidenceFiles');

test('exports the summary, an index and the labelled evidence as one PDF', async ({page, phone, api}) => {
  const certificate = await buildCertificatePdf({name: 'Chứng nhận.pdf', pageCount: 2});
  const activities = [
    {title: 'Journal reading', endDate: getDate()},
    {title: 'Restorative conference', endDate: getDate(), files: [certificate, await buildProgramPhoto(page)]},
  ];
  await phone.openApp({user: await api.createUser({activities})});

  await page.getByRole('tab', {name: 'Reports'}).click();
  await page.getByRole('button', {name: 'Export with 2 evidence files'}).click();
  await expect(page.getByText('Page 1 of 5')).toBeVisible({timeout: 60000});
  await expectAccessible(page);
  const file = await phone.getSharedFile(() => page.getByRole('button', {name: 'Share PDF'}).click());

  expect(file.name).toMatch(/^CPD-evidence-\d{4}-\d{4}-DEN0001234567\.pdf$/);
  expect((await readPdf(file.buffer)).pageTexts).toEqual([
    expect.stringMatching(/CPD summary.*Restorative conference.*2 files/),
    expect.stringContaining('2 Restorative conference Chứng nhận.pdf Pages 3–4 Program.jpg Page 5'),
    expect.stringMatching(/Certificate of attendance.*Part 1.*Activity 2/),
    expect.stringMatching(/Certificate of attendance.*Part 2.*Activity 2/),
    expect.stringMatching(/Activity 2.*File 2 of 2/),
  ]);
});
