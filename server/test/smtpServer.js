import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port. Set `fault` to `refused_connection`, `refused_recipient` or `stalled`,
 * which never answers a recipient and adds it to `stalledRecipients`.
 */
export async function startSmtpServer() {
  const state = {messages: [], stalledRecipients: [], fault: null};
  const createRefusal = (message, responseCode) => Object.assign(new Error(message), {responseCode});
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      callback(state.fault === 'refused_connection' ? createRefusal('Service not available', 421) : null);
    },
    onRcptTo({address}, session, callback) {
      if (state.fault === 'stalled') {
        state.stalledRecipients.push(address);
      } else {
        callback(state.fault === 'refused_recipient' ? createRefusal(`Cannot deliver to ${address}`, 451) : null);
      }
    },
    async onData(stream, session, callback) {
      state.messages.push(await simpleParser(stream));
      callback();
    },
  });
  // A client that is killed resets its connection.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    listRecipients: () => state.messages.map(message => message.to.text),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
