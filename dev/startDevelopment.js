// Starts the API, Metro and the preview, and stops all three when one exits or on Ctrl-C.
const fs = require('node:fs');
const path = require('node:path');
const {
  PROJECT_DIRECTORY,
  getLoopbackUrl,
  probePort,
  startApi,
  startPreview,
  startServerProcess,
} = require('./processes');

const DEFAULT_PORTS = {API_PORT: 4000, METRO_PORT: 8081, PREVIEW_PORT: 3000};
// HOST=0.0.0.0 opens Metro and the API, which reads the same variable, to a phone on the local network.
const HOST = process.env.HOST ?? '127.0.0.1';
const servers = [];
let isStopping = false;

async function getAvailablePort(variableName) {
  const port = process.env[variableName] ?? DEFAULT_PORTS[variableName];
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new Error(`Port ${port} is not available (${error.code}). Free it, or set ${variableName} to another port.`);
  }
}

function startMetro(port) {
  return startServerProcess({
    name: 'Metro',
    args: ['node_modules/react-native/cli.js', 'start', '--host', HOST, '--port', port, '--no-interactive'],
    readyUrl: `${getLoopbackUrl(port)}/status`,
  });
}

async function stopServers(failureMessage) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (failureMessage) {
    console.error(failureMessage);
    process.exitCode = 1;
  }
  await Promise.all(servers.map(server => server.stop()));
}

async function addServer(server) {
  servers.push(server);
  await server.waitUntilReady();
  server.exited.then(() => stopServers(`${server.name} has stopped.`));
}

async function startDevelopment() {
  if (!fs.existsSync(path.join(PROJECT_DIRECTORY, 'server/node_modules'))) {
    throw new Error('The server’s packages are not installed. Run `npm ci --prefix server`.');
  }
  const apiPort = await getAvailablePort('API_PORT');
  const metroPort = await getAvailablePort('METRO_PORT');
  const previewPort = await getAvailablePort('PREVIEW_PORT');

  // The API starts alone, so that its message about an unreachable database is not buried in other output.
  await addServer(startApi({apiPort, previewPort, args: process.argv.slice(2)}));
  await Promise.all([addServer(startMetro(metroPort)), addServer(startPreview({apiPort, previewPort}))]);

  console.log(`
Cuspid is running. Press Ctrl-C to stop.

  Preview   ${getLoopbackUrl(previewPort)}
  Dev page  ${getLoopbackUrl(apiPort)}/dev  (test logins, mailbox, course codes)
  API       ${getLoopbackUrl(apiPort)}
  Metro     ${getLoopbackUrl(metroPort)}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopServers());
}
startDevelopment().catch(error => stopServers(error.message));
