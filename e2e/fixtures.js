const {test: baseTest, expect} = require('@playwright/test');
const {expectAccessible} = require('./support/accessibility');
const {PASSWORD, createApi, createEmail, getDate} = require('./support/api');
const {buildPdfFile, readPdf} = require('./support/pdf');
const {createPhone} = require('./support/phone');

// Output that has no counterpart on a phone.
const BROWSER_ONLY_MESSAGES = [
  /^Failed to load resource.* \S+\/api\/\S*$/,
  /`useNativeDriver` is not supported/,
  // From react-native-svg's browser implementation, for a rotated group.
  /^Invalid DOM property.* transform-origin/,
];

/** Runs in the page. With these methods, React annotates every render for DevTools' profiler, which no test reads. */
function removeProfilerMethods() {
  delete console.timeStamp;
  delete console.createTask;
}

const test = baseTest.extend({
  /** Patterns for console output that the test provokes: `test.use({expectedConsoleMessages: [/text/]})`. */
  expectedConsoleMessages: [[], {option: true}],

  async page({page, expectedConsoleMessages}, runTest) {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(`${message.text()} ${message.location().url}`);
      }
    });
    await page.addInitScript(removeProfilerMethods);
    await runTest(page);
    const allowedPatterns = [...BROWSER_ONLY_MESSAGES, ...expectedConsoleMessages];
    const unexpectedMessages = messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message)));
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },

  api: ({request}, runTest) => runTest(createApi(request)),

  phone: ({page}, runTest) => runTest(createPhone(page)),
});

module.exports = {PASSWORD, buildPdfFile, createEmail, expect, expectAccessible, getDate, readPdf, test};
