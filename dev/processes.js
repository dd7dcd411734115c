const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const POLL_INTERVAL_MS = 200;

/** Binds `port` on loopback, releases it and resolves to its number. Port 0 picks a free one; a taken port rejects. */
async function probePort(port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

async function isResponding(url) {
  try {
    return (await fetch(url, {method: 'HEAD'})).ok;
  } catch {
    return false;
  }
}

/** Starts a Node script that serves HTTP. `waitUntilReady` rejects when the process exits before `readyUrl` answers. */
function startServerProcess({name, args, env, readyUrl, stdout = 'inherit'}) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...env},
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exited = once(child, 'exit');

  async function waitUntilReady() {
    while (!(await isResponding(readyUrl))) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`${name} did not start.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }

  return {name, pid: child.pid, exited, waitUntilReady, stop};
}

function getLoopbackUrl(port) {
  return `http://127.0.0.1:${port}`;
}

function startApi({apiPort, previewPort, args = [], env, stdout}) {
  return startServerProcess({
    name: 'The API',
    args: ['dev/server/main.js', ...args],
    env: {PORT: apiPort, PREVIEW_URL: getLoopbackUrl(previewPort), ...env},
    readyUrl: `${getLoopbackUrl(apiPort)}/health`,
    stdout,
  });
}

function startPreview({apiPort, previewPort, args = []}) {
  return startServerProcess({
    name: 'The preview',
    args: ['dev/web/server/main.js', ...args],
    env: {PORT: previewPort, API_URL: getLoopbackUrl(apiPort)},
    // webpack holds this request until the first build is complete.
    readyUrl: `${getLoopbackUrl(previewPort)}/app.js`,
  });
}

module.exports = {PROJECT_DIRECTORY, getLoopbackUrl, probePort, startApi, startPreview, startServerProcess};
