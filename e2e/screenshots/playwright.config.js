const {defineConfig} = require('@playwright/test');
const e2eConfig = require('../playwright.config');

module.exports = defineConfig(e2eConfig, {
  testDir: __dirname,
  testIgnore: [],
  timeout: 240000,
  use: {deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1)},
});
