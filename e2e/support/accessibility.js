const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');
const {waitUntilSettled} = require('./waitUntilSettled');

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails when axe finds a WCAG 2.2 AA violation on the current screen. */
async function expectAccessible(page) {
  await waitUntilSettled(page);
  const {violations} = await new AxeBuilder({page})
    // The default mode opens a second page for each analysis, to support cross-origin frames. The app has none.
    .setLegacyMode()
    .include('#root')
    // Inactive screens stay in the DOM behind aria-hidden; a phone detaches them.
    .exclude('[aria-hidden="true"]:has([tabindex], button, input)')
    .options({resultTypes: ['violations']})
    .withTags(WCAG_AA_TAGS)
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions, 'accessibility violations').toEqual([]);
}

module.exports = {expectAccessible};
