import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

/** The environment of a production server on the database and storage directory of `context`. */
export function buildEnvironment({config}, smtpUrl) {
  return {
    DATABASE_URL: config.databaseUrl,
    PORT: '0',
    PUBLIC_URL: config.publicUrl,
    SMTP_URL: smtpUrl,
    QR_SIGNING_SECRET: config.qrSigningSecret,
    STORAGE_DIRECTORY: config.storage.directory,
  };
}

/** Runs the production entry point. `exit` resolves to `{exitCode, errorOutput}`. */
export function spawnServer(environment) {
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

  return {exit, waitForLogEntry, sendSignal: signal => child.kill(signal)};
}

/** Resolves once the server listens on a free port, and adds its `url`. */
export async function startServerProcess(environment) {
  const server = spawnServer(environment);
  const {port} = await server.waitForLogEntry('listening');
  return {...server, url: `http://127.0.0.1:${port}`};
}
