import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** Starts an SMTP server on a free loopback port. While `isRefusing` is set, it refuses every recipient. */
export async function startSmtpServer() {
  const state = {messages: [], isRefusing: false};
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, session, callback) {
      callback(state.isRefusing ? Object.assign(new Error(`Cannot deliver to ${address}`), {responseCode: 451}) : null);
    },
    async onData(stream, session, callback) {
      state.messages.push(await simpleParser(stream));
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
