import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // East of UTC, a date column that is parsed as a local Date moves to the previous day.
    env: {TZ: 'Australia/Sydney'},
    // Each file has a database and an app of its own, so the files can share the imported modules.
    isolate: false,
    // The tests mostly wait for PostgreSQL, so the default of one idle core wastes time.
    maxWorkers: availableParallelism(),
    globalSetup: './test/globalSetup.js',
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
