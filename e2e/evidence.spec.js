const {readFile} = require('node:fs/promises');
const {expect, expectAccessible, test} = require('./fixtures');
const {scaleText} = require('./screenshots/scaleText');
const {attachFiles, openActivity, pressButton} = require('./support/activityScreens');
const {buildCertificatePdf, buildProgramPhoto} = require('./support/evidenceFiles');
const {PHONE_SIZES} = require('./support/phoneSizes');

const HEIC_PATH = require.resolve('../server/test/fixtures/gradient.heic');
const MEGABYTE = 1024 * 1024;
const TITLE = 'Rotary endodontics';

async function openAppAtActivity({page, phone, api}, files = []) {
  const user = await api.createUser({activities: [{title: TITLE, files}]});
  await phone.openApp({user});
  await openActivity(page, TITLE);
  return user;
}

async function listServerEvidence(api, user) {
  return (await api.listActivities(user)).flatMap(activity => activity.evidence);
}

test('a 2 MB PDF attached offline shows pending, then uploaded after reconnecting', async ({page, phone, api}) => {
  const user = await openAppAtActivity({page, phone, api});
  const file = await buildCertificatePdf({paddingBytes: 2 * MEGABYTE});
  await phone.goOffline();

  await attachFiles({page, phone}, [file]);
  await expect(page.getByRole('button', {name: 'Certificate.pdf, Pending'})).toBeVisible();
  await phone.goOnline();

  await expect(page.getByRole('button', {name: 'Certificate.pdf, Uploaded'})).toBeVisible();
  expect(await listServerEvidence(api, user)).toMatchObject([{fileName: file.name, sizeBytes: file.buffer.length}]);
});

test('a 12 MB file is rejected with the size limit message', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api});

  await attachFiles({page, phone}, [
    {name: 'Handbook.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(12 * MEGABYTE)},
  ]);

  await expect(page.getByRole('alert')).toContainText('“Handbook.pdf” is 12 MB. The limit is 10 MB for each file.');
  await expect(page.getByText('0 of 10')).toBeVisible();
});

test('a refusal is scrolled into view from below several rows of files', async ({page, phone, api}) => {
  await page.setViewportSize(PHONE_SIZES.small);
  await openAppAtActivity({page, phone, api}, Array(8).fill(await buildCertificatePdf()));

  await attachFiles({page, phone}, [{name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes')}]);

  await expect(page.getByText('“Notes.txt” isn’t a PDF, JPEG, PNG or HEIC file.')).toBeInViewport({ratio: 1});
});

test('a truncated PDF that the server refuses shows the cause', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api});
  const file = await buildCertificatePdf();

  await attachFiles({page, phone}, [{...file, buffer: file.buffer.subarray(0, 300)}]);

  await expect(page.getByRole('alert')).toContainText('“Certificate.pdf” is damaged or incomplete.');
  await expectAccessible(page);
});

test('a refused upload is listed among the items that are not backed up', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api});
  await attachFiles({page, phone}, [{name: 'Setup.pdf', mimeType: 'application/pdf', buffer: Buffer.from('MZ')}]);
  await page.getByRole('button', {name: 'Setup.pdf, Failed'}).waitFor();

  await pressButton(page, 'Back');
  await pressButton(page, 'Review');

  await expect(page.getByRole('button', {name: TITLE})).toContainText('Upload failed');
  await expectAccessible(page);
});

test('an upload badge stays on one line with text at 200%', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api}, [await buildCertificatePdf()]);
  const label = page.getByRole('button', {name: 'Certificate.pdf, Uploaded'}).getByText('Uploaded');
  const {height} = await label.boundingBox();

  await page.evaluateHandle(scaleText, 2);

  await expect(label).toHaveCSS('height', `${2 * height}px`);
});

test('evidence from another phone opens, and then opens and shares offline', async ({page, phone, api}) => {
  const photo = await buildProgramPhoto(page);
  const originalDownload = page.waitForResponse(
    response => /\/evidence\/[^/]+$/.test(response.url()) && response.headers()['content-type'] === 'image/jpeg',
  );
  await openAppAtActivity({page, phone, api}, [await buildCertificatePdf({pageCount: 2}), photo]);

  async function viewBothFiles() {
    await pressButton(page, 'Certificate.pdf, Uploaded');
    await expect(page.getByText('Page 1 of 2')).toBeVisible();
    await pressButton(page, 'Next file');
    await expect(page.getByTestId('full-image').locator('img')).toHaveJSProperty('naturalWidth', 900);
  }

  await viewBothFiles();
  await (await originalDownload).finished();
  await expectAccessible(page);
  await phone.goOffline();
  await phone.restartApp();
  await openActivity(page, TITLE);
  await viewBothFiles();

  const sharedFile = await phone.getSharedFile(() => pressButton(page, 'Share file'));
  expect(sharedFile).toEqual({name: 'Program.jpg', buffer: photo.buffer});
});

test('a HEIC photo that the phone cannot decode shows once it has uploaded', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api});
  await attachFiles({page, phone}, [{name: 'Letter.heic', mimeType: 'image/heic', buffer: await readFile(HEIC_PATH)}]);

  await pressButton(page, 'Letter.heic, Uploaded');

  const image = page.getByTestId('full-image').locator('img');
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
});

test('a double tap zooms into a photo', async ({page, phone, api}) => {
  await openAppAtActivity({page, phone, api}, [await buildProgramPhoto(page)]);
  await pressButton(page, 'Program.jpg, Uploaded');

  await page.getByRole('img', {name: 'Program.jpg'}).dblclick();

  await expect(page.getByTestId('zoomed-image')).toHaveCSS('transform', /^matrix\(2\.5,/);
});
