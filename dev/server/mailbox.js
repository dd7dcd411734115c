import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** Starts an SMTP server on a free loopback port. It keeps what it receives in `messages`, newest first. */
export async function startMailbox() {
  const messages = [];

  async function storeMessage(stream) {
    const {to, subject, text, html} = await simpleParser(stream);
    const link = text.match(/https?:\/\/\S+/)?.[0];
    messages.unshift({id: messages.length + 1, receivedAt: new Date(), to: to.text, subject, text, html, link});
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => storeMessage(stream).then(() => callback(), callback),
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${socketServer.address().port}`,
    messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
