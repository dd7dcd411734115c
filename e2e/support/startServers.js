const {randomUUID} = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {getLoopbackUrl, probePort, startApi, startPreview} = require('../../dev/processes');

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cuspid';

/** Playwright's global setup: starts the API on a new database and builds the preview. Resolves to the teardown. */
module.exports = async function startServers() {
  const {dropDatabase, getSiblingDatabaseUrl} = await import('../../server/src/database/administration.js');
  const [apiPort, previewPort] = await Promise.all([probePort(0), probePort(0)]);
  const databaseUrl = getSiblingDatabaseUrl(DATABASE_URL, `cuspid_e2e_${randomUUID().slice(0, 8)}`);
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'cuspid-e2e-'));
  const env = {DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory};
  const servers = [
    startApi({apiPort, previewPort, env, stdout: 'ignore'}),
    startPreview({apiPort, previewPort, args: ['--no-watch']}),
  ];

  async function stopServers() {
    await Promise.all(servers.map(server => server.stop()));
    await fs.rm(dataDirectory, {recursive: true});
    await dropDatabase(databaseUrl);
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
