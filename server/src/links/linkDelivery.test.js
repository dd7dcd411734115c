import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {listTablesContaining} from '../../test/databaseContents.js';
import {startSmtpServer} from '../../test/smtpServer.js';
import {signUpTestUser} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {generateEmail} from '../../test/testUser.js';
import {HOUR_MS} from '../clock.js';
import {createLogger} from '../logger.js';
import {createSmtpMailer} from '../mail/smtpMailer.js';

const smtpServer = await startSmtpServer();
const context = setUpTestContext({
  mailer: createSmtpMailer({smtpUrl: smtpServer.url, mailFrom: 'Cuspid <no-reply@cuspid.example>'}),
  logger: createLogger('silent'),
});

beforeEach(async () => {
  smtpServer.fault = null;
  await context.runJobs();
  smtpServer.messages.length = 0;
});
afterAll(() => smtpServer.stop());

async function requestLink(email) {
  await context.client.post('/auth/magic-link', {email});
  await context.runJobs();
}

describe('a link email', () => {
  it('reaches its recipient by SMTP', async () => {
    const email = generateEmail();

    await requestLink(email);

    expect(smtpServer.messages).toMatchObject([
      {to: {text: email}, from: {value: [{address: 'no-reply@cuspid.example'}]}, subject: 'Your Cuspid sign-in link'},
    ]);
  });

  it('holds the same HTTPS link in its text and its HTML', async () => {
    await requestLink(generateEmail());

    const [{text, html}] = smtpServer.messages;
    const [link] = text.match(/https:\/\/cuspid\.example\/sign-in\?token=[\w-]{43}/);
    expect(html).toContain(`href="${link}"`);
  });
});

describe.each(['refused_connection', 'refused_recipient'])('while the relay has the fault %s', fault => {
  beforeEach(() => {
    smtpServer.fault = fault;
  });

  it('sign-up succeeds', async () => {
    const {client} = await signUpTestUser(context);
    await context.runJobs();

    expect((await client.get('/me')).status).toBe(200);
  });

  it('the email is retried, and its link is valid from the time of delivery', async () => {
    await requestLink(generateEmail());
    context.clock.advanceTime(HOUR_MS);
    smtpServer.fault = null;

    await context.runJobs();

    const [, token] = smtpServer.messages[0].text.match(/token=([\w-]+)/);
    expect((await context.client.post('/auth/magic-link/verify', {token})).status).toBe(200);
  });

  it('the failed job does not record the recipient', async () => {
    const email = generateEmail();

    await requestLink(email);

    expect(await listTablesContaining(context.pool, [email])).toEqual(['public.email_links']);
  });

  it('a queued email is dropped when its account is deleted', async () => {
    const {client} = await signUpTestUser(context);
    await client.delete('/me');
    smtpServer.fault = null;

    await context.runJobs();

    expect(smtpServer.messages).toEqual([]);
  });
});
