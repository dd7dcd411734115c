const path = require('node:path');
const e2eFixtures = require('../fixtures');
const {PHONE_SIZES} = require('../support/phoneSizes');
const {waitUntilSettled} = require('../support/waitUntilSettled');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
// The last variant is the default appearance, so the test continues from it.
const VARIANTS = [
  {colorScheme: 'light', size: PHONE_SIZES.small},
  {colorScheme: 'dark', size: PHONE_SIZES.small},
  {colorScheme: 'dark', size: PHONE_SIZES.large},
  {colorScheme: 'light', size: PHONE_SIZES.large},
];

const test = e2eFixtures.test.extend({
  /**
   * `capture(name, {scrollTo})` saves the current state as build/screenshots/<spec>/<name>-<scheme>-<width>.png.
   * `scrollTo` is a locator to bring into view at each size.
   */
  async capture({page}, runTest, testInfo) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.js'));
    await runTest(async (name, {scrollTo} = {}) => {
      // A pointer that rests on a control would show its hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      for (const {colorScheme, size} of VARIANTS) {
        await page.setViewportSize(size);
        await page.emulateMedia({colorScheme});
        await waitUntilSettled(page);
        await scrollTo?.scrollIntoViewIfNeeded();
        await page.screenshot({path: path.join(directory, `${name}-${colorScheme}-${size.width}.png`)});
      }
    });
  },
});

module.exports = {...e2eFixtures, test};
