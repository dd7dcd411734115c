import {once} from 'node:events';
import {serve} from '@hono/node-server';
import {MINUTE_MS} from '../clock.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than the 60 s after which load balancers drop an idle connection, so the server never closes one first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Node's default of five minutes would cut off a 10 MB upload on any link slower than 280 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

/** Resolves once listening. `stop` refuses new connections and waits for the requests in progress. */
export async function startHttpServer(app, {host, port}) {
  const server = serve({
    fetch: app.fetch,
    hostname: host,
    port,
    serverOptions: {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
  });
  await once(server, 'listening');
  return {
    port: server.address().port,
    async stop() {
      // close() ends only the connections that are idle at that moment.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
