const {attachFiles, openActivity, pressButton} = require('../support/activityScreens');
const {buildCertificatePdf, buildProgramPhoto} = require('../support/evidenceFiles');
const {expect, test} = require('./fixtures');

const TITLE = 'Restorative dentistry conference';

test('adding evidence', async ({page, phone, api, capture}) => {
  const certificate = await buildCertificatePdf();
  const user = await api.createUser({activities: [{title: TITLE, files: [certificate]}]});
  await phone.openApp({user, permissions: {camera: 'blocked'}});
  await openActivity(page, TITLE);
  const scrollTo = page.getByRole('button', {name: 'Add evidence'});

  await pressButton(page, 'Add evidence');
  await capture('sources');
  await pressButton(page, 'Take a photo');
  await capture('camera-blocked', {scrollTo: page.getByText('Open Settings')});

  await phone.goOffline();
  const oversizedFile = {...certificate, name: 'Handbook.pdf', buffer: Buffer.alloc(12 * 1024 * 1024)};
  await attachFiles({page, phone}, [oversizedFile, await buildProgramPhoto(page)]);
  await capture('refused-and-pending', {scrollTo});

  await phone.goOnline();
  await attachFiles({page, phone}, [
    {...certificate, name: 'Letter of completion for the second day.pdf', buffer: certificate.buffer.subarray(0, 300)},
  ]);
  await expect(page.getByRole('alert')).toContainText('is damaged');
  await capture('failed', {scrollTo});

  await page.route('**/api/activities/*/evidence', () => {});
  await attachFiles({page, phone}, [{...certificate, name: 'Receipt.pdf'}]);
  await capture('uploading', {scrollTo});

  await page.getByRole('button', {name: /^Letter of completion/}).click();
  await capture('viewer-refused');
});

test('viewer', async ({page, phone, api, capture}) => {
  const files = [await buildCertificatePdf({pageCount: 3}), await buildProgramPhoto(page)];
  await phone.openApp({user: await api.createUser({activities: [{title: TITLE, files}]})});
  await phone.goOffline();
  await openActivity(page, TITLE);
  await capture('not-downloaded', {scrollTo: page.getByRole('button', {name: 'Add evidence'})});

  await pressButton(page, 'Certificate.pdf, Uploaded');
  await capture('viewer-offline');
  await phone.goOnline();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await capture('viewer-pdf');

  await pressButton(page, 'Next file');
  await capture('viewer-photo');
  await pressButton(page, 'Remove Program.jpg');
  await capture('viewer-remove');
});
