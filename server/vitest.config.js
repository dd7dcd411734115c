import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // East of UTC, a date column that is parsed as a local Date moves to the previous day.
    env: {TZ: 'Australia/Sydney'},
    globalSetup: './test/globalSetup.js',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
