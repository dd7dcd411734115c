const path = require('node:path');
const e2eFixtures = require('../fixtures');
const {PHONE_SIZES} = require('../support/phoneSizes');
const {waitUntilSettled} = require('../support/waitUntilSettled');
const {scaleText} = require('./scaleText');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const LARGE_FONT_SCALE = 2;
// The last variant is the default appearance, so the test continues from it.
const VARIANTS = [
  {colorScheme: 'light', size: PHONE_SIZES.small},
  {colorScheme: 'dark', size: PHONE_SIZES.small},
  {colorScheme: 'dark', size: PHONE_SIZES.large},
  {colorScheme: 'light', size: PHONE_SIZES.large},
];

const test = e2eFixtures.test.extend({
  /**
   * `capture(name, {scrollTo})` saves the current state as build/screenshots/<spec>/<name>-<scheme>-<width>.png
   * and <name>-large-text.png. `scrollTo` is a locator to bring into view at each size.
   */
  async capture({page}, runTest, testInfo) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.js'));

    async function saveScreenshot(fileName, scrollTo) {
      await waitUntilSettled(page);
      if (scrollTo) {
        await scrollTo.scrollIntoViewIfNeeded();
        // Chromium paints newly exposed content some frames after the scroll.
        await waitUntilSettled(page);
      }
      await page.screenshot({path: path.join(directory, `${fileName}.png`)});
    }

    await runTest(async (name, {scrollTo} = {}) => {
      // A pointer that rests on a control would show its hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      for (const {colorScheme, size} of VARIANTS) {
        await page.setViewportSize(size);
        await page.emulateMedia({colorScheme});
        await saveScreenshot(`${name}-${colorScheme}-${size.width}`, scrollTo);
      }
      const restoreHandle = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
      await saveScreenshot(`${name}-large-text`, scrollTo);
      await restoreHandle.evaluate(restoreText => restoreText());
    });
  },
});

module.exports = {...e2eFixtures, test};
