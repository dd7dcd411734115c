import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, before, describe, it} from 'node:test';
import {createApp} from '../../../server/src/app.js';
import {createTestUser} from '../../../server/test/testUser.js';
import {startDevServer} from '../startDevServer.js';
import {accountsScenarios} from './accounts.js';
import {coursesScenarios} from './courses.js';
import {exportsScenarios} from './exports.js';
import {logbookScenarios} from './logbook.js';

/**
 * @typedef {object} SmokeScenario
 * @property {string} name
 * @property {(context: {client, user, dependencies, app, devApp}) => Promise<void>} run `client` is signed in as
 *   `user`, a new user with a profile. `app` is the API, and `devApp` adds the dev routes and fault switches to it.
 */

const SCENARIOS = [...accountsScenarios, ...logbookScenarios, ...coursesScenarios, ...exportsScenarios];

async function listDocumentedRoutes() {
  const {paths} = JSON.parse(await readFile(new URL('../../../server/openapi.json', import.meta.url), 'utf8'));
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
}

describe('the in-memory development server', () => {
  const successfulRoutes = new Set();
  let devServer;
  let app;

  function recordRequest({method, route, status}) {
    if (status < 300) {
      successfulRoutes.add(`${method} ${route}`);
    }
  }

  before(async () => {
    devServer = await startDevServer({
      isMemoryMode: true,
      publicUrl: 'http://localhost',
      previewUrl: 'http://localhost',
    });
    const logger = Object.assign(devServer.dependencies.logger.child({}), {info: recordRequest});
    app = createApp({...devServer.dependencies, logger});
  });

  after(() => devServer.stop());

  for (const {name, run} of SCENARIOS) {
    it(name, async () => {
      const context = {app, devApp: devServer.app, dependencies: devServer.dependencies};
      await run({...context, ...(await createTestUser(context))});
    });
  }

  it('has answered every route of openapi.json with success', async () => {
    const uncalledRoutes = (await listDocumentedRoutes()).filter(route => !successfulRoutes.has(route));

    assert.deepEqual(uncalledRoutes, []);
  });
});
