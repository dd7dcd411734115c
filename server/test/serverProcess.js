import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {afterAll, beforeEach, onTestFinished} from 'vitest';
import {startSmtpServer} from './smtpServer.js';
import {createTestClient} from './testClient.js';

const MAIN_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

/** For `expect.poll` on the work of another process. */
export const POLL_OPTIONS = {timeout: 25_000};

function buildStorageEnvironment({directory, bucket, region, endpoint, credentials}) {
  return directory
    ? {STORAGE_DIRECTORY: directory}
    : {
        S3_BUCKET: bucket,
        S3_REGION: region,
        S3_ENDPOINT: endpoint,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      };
}

function buildEnvironment(config, smtpUrl) {
  return {
    DATABASE_URL: config.databaseUrl,
    PORT: '0',
    PUBLIC_URL: config.publicUrl,
    SMTP_URL: smtpUrl,
    QR_SIGNING_SECRET: config.qrSigningSecret,
    ...buildStorageEnvironment(config.storage),
  };
}

function spawnMain(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {env: environment});
  const lines = createInterface(child.stdout);
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({exitCode, errorOutput}));

  /** Resolves to the next log entry whose message is `message`. */
  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      lines.on('line', line => JSON.parse(line).msg === message && resolve(JSON.parse(line)));
      exit.then(() => reject(new Error(`the server exited before it logged "${message}": ${errorOutput}`)));
    });
  }

  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }

  return {exit, waitForLogEntry, sendSignal};
}

/**
 * Lets the tests of one file run the production entry point on the database and storage of `context`, with a mail relay
 * of their own. Each function takes overrides of the environment.
 */
export async function setUpServerProcesses(context) {
  const smtpServer = await startSmtpServer();
  afterAll(() => smtpServer.stop());
  beforeEach(() => {
    smtpServer.fault = null;
    // A server process checks tokens and courses against the system clock.
    context.clock.setTime(new Date());
  });

  /** `exit` and `sendSignal(signal)` resolve to `{exitCode, errorOutput}`. */
  function spawnServer(overrides) {
    return spawnMain({...buildEnvironment(context.config, smtpServer.url), ...overrides});
  }

  /** Resolves once the server listens. `createClient({accessToken})` returns a test client that calls it over HTTP. */
  async function startSharedServer(overrides) {
    const server = spawnServer(overrides);
    const url = `http://127.0.0.1:${(await server.waitForLogEntry('listening')).port}`;
    const remoteApp = {openAPIRegistry: context.app.openAPIRegistry, request: (path, init) => fetch(url + path, init)};
    return {...server, url, createClient: tokens => createTestClient(remoteApp, tokens)};
  }

  /** Starts a server that is killed when the current test finishes. */
  async function startServer(overrides) {
    const server = await startSharedServer(overrides);
    onTestFinished(() => server.sendSignal('SIGKILL'));
    return server;
  }

  return {smtpServer, spawnServer, startSharedServer, startServer};
}
