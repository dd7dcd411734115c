import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {onTestFinished} from 'vitest';

/**
 * Forwards a loopback port to the database until the current test finishes. `silenceConnections` stops forwarding on the
 * open connections without closing them, as a failover does; later connections work.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = [];
  const server = createServer(clientSocket => {
    const databaseSocket = connect(target);
    sockets.push(clientSocket, databaseSocket);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  url.host = `127.0.0.1:${server.address().port}`;
  return {databaseUrl: url.href, silenceConnections: () => sockets.forEach(socket => socket.unpipe())};
}
