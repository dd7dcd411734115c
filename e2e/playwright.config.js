const {availableParallelism} = require('node:os');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');
const {getChromiumLaunchOptions} = require('../dev/web/server/chromium');
const {PHONE_SIZES} = require('./support/phoneSizes');

// Chromium and the API inherit the zone, so all three agree on today's date.
process.env.TZ = 'Australia/Sydney';

module.exports = defineConfig({
  testDir: __dirname,
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, '../test-results'),
  globalSetup: require.resolve('./support/startServers'),
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    // The global setup sets this variable before the workers load this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_SIZES.large,
    locale: 'en-AU',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
  },
});
