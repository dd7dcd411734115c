const QRCode = require('qrcode');
const {expect, test} = require('./fixtures');
const {PHONE_SIZES} = require('./support/phoneSizes');

async function openPreviewPage(page) {
  await page.goto('/');
  await page.frameLocator('iframe').locator('#root > *').first().waitFor();
}

function getDeviceState(page) {
  return page.evaluate(() => window.frames[0].deviceControls.getDeviceState());
}

test('a narrow window is filled by the app', async ({page}) => {
  await openPreviewPage(page);

  expect(await page.locator('iframe').boundingBox()).toEqual({x: 0, y: 0, ...PHONE_SIZES.large});
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1280, height: 900}});
  test.beforeEach(({page}) => openPreviewPage(page));

  test('the app has the size of a phone', async ({page}) => {
    expect(await page.locator('iframe').boundingBox()).toMatchObject(PHONE_SIZES.large);
  });

  test('a QR image is decoded for the scanner', async ({page}) => {
    const buffer = await QRCode.toBuffer('EVT-8F3K2');

    await page.getByLabel('Scan an image').setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});

    await expect.poll(() => getDeviceState(page)).toMatchObject({pendingCode: 'EVT-8F3K2'});
  });

  test('a code opened in a second tab goes to the running app', async ({page, context}) => {
    const secondPage = await context.newPage();

    await secondPage.goto('/?code=EVT-8F3K2');

    await expect(secondPage.getByText('Sent to the preview in your other tab.')).toBeVisible();
    await expect.poll(() => getDeviceState(page)).toMatchObject({pendingCode: 'EVT-8F3K2'});
  });
});
