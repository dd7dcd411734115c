import {fileURLToPath} from 'node:url';
import {startHttpServer} from '../../server/src/http/httpServer.js';
import {waitForShutdownSignal} from '../../server/src/shutdown.js';
import {startDevServer} from './startDevServer.js';

const {
  HOST = '127.0.0.1',
  PORT = '4000',
  PUBLIC_URL = `http://localhost:${PORT}`,
  PREVIEW_URL = 'http://localhost:3000',
  DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cuspid',
  DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url)),
} = process.env;

async function runDevServer() {
  const devServer = await startDevServer({
    isMemoryMode: process.argv.includes('--memory'),
    databaseUrl: DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    publicUrl: PUBLIC_URL,
    previewUrl: PREVIEW_URL,
  });
  const httpServer = await startHttpServer(devServer.app, {host: HOST, port: Number(PORT)});
  const shutdownSignal = waitForShutdownSignal();
  console.log(`API at ${PUBLIC_URL}; test logins, mailbox and QR codes at ${PUBLIC_URL}/dev`);

  await shutdownSignal;
  await httpServer.stop();
  await devServer.stop();
}

runDevServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
