const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const {createRequire} = require('node:module');
const os = require('node:os');
const path = require('node:path');
const {PROJECT_DIRECTORY, getLoopbackUrl, probePort, startApi, startPreview} = require('../../dev/processes');

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cuspid';

function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), {pathname: databaseName}).href;
}

async function dropDatabase(databaseName) {
  const {Client} = createRequire(path.join(PROJECT_DIRECTORY, 'server/package.json'))('pg');
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`);
  await client.end();
}

/** Playwright's global setup: starts the API on a new database and builds the preview. Resolves to the teardown. */
module.exports = async function startServers() {
  const [apiPort, previewPort] = await Promise.all([probePort(0), probePort(0)]);
  const databaseName = `cuspid_e2e_${randomUUID().slice(0, 8)}`;
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'cuspid-e2e-'));
  const env = {DATABASE_URL: getDatabaseUrl(databaseName), DATA_DIRECTORY: dataDirectory};
  const servers = [
    startApi({apiPort, previewPort, env, stdout: 'ignore'}),
    startPreview({apiPort, previewPort, args: ['--no-watch']}),
  ];

  async function stopServers() {
    await Promise.all(servers.map(server => server.stop()));
    await fs.rm(dataDirectory, {recursive: true});
    await dropDatabase(databaseName);
  }

  try {
    await Promise.all(servers.map(server => server.waitUntilReady()));
  } catch (error) {
    // With an unreachable database the teardown fails too, and the first error is the one to report.
    await Promise.allSettled([stopServers()]);
    throw error;
  }
  process.env.E2E_API_URL = getLoopbackUrl(apiPort);
  process.env.E2E_PREVIEW_URL = getLoopbackUrl(previewPort);
  return stopServers;
};
