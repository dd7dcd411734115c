import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getLoopbackUrl, probePort, startApi} from '../../dev/processes';
import {dropDatabase, getSiblingDatabaseUrl} from '../../server/src/database/administration';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/cuspid';

/**
 * Runs the real API on a new PostgreSQL database for the tests of one file. `url` and `storageDirectory` are set before
 * they start. After `kill`, `start` runs it again on the same port and data.
 */
export function setUpApiServer() {
  const databaseUrl = getSiblingDatabaseUrl(DATABASE_URL, `cuspid_sync_${randomUUID().slice(0, 8)}`);
  let apiPort;
  let dataDirectory;
  let apiProcess;

  const server = {
    databaseUrl,
    start() {
      // A killed server leaves its temporary files behind.
      const env = {DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory, TMPDIR: dataDirectory};
      apiProcess = startApi({apiPort, previewPort: apiPort, env, stdout: 'ignore'});
      return apiProcess.waitUntilReady();
    },
    kill: () => apiProcess.stop('SIGKILL'),
  };

  beforeAll(async () => {
    apiPort = await probePort(0);
    dataDirectory = await mkdtemp(path.join(tmpdir(), 'cuspid-sync-'));
    Object.assign(server, {url: getLoopbackUrl(apiPort), storageDirectory: path.join(dataDirectory, 'files')});
    await server.start();
  });

  afterAll(async () => {
    await apiProcess.stop();
    await rm(dataDirectory, {recursive: true});
    await dropDatabase(databaseUrl);
  });

  return server;
}
