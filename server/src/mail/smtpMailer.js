import {createTransport} from 'nodemailer';

// nodemailer waits up to ten minutes by default, during which a stalled relay would occupy a job worker.
const TIMEOUT_MS = 20_000;

export function createSmtpMailer({smtpUrl, mailFrom}) {
  const transport = createTransport(
    {url: smtpUrl, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS},
    {from: mailFrom},
  );
  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        // The relay's response often quotes the recipient, and a job's error is logged and stored.
        throw new Error(`SMTP delivery failed with code ${error.code}, response code ${error.responseCode ?? 'none'}`);
      }
    },
  };
}
