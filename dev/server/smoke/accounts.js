import assert from 'node:assert/strict';
import {setTimeout as delay} from 'node:timers/promises';
import {createTestClient} from '../../../server/test/testClient.js';
import {generateEmail} from '../../../server/test/testUser.js';
import {TEST_ACCOUNTS, TEST_PASSWORD} from '../testAccounts.js';

const POLL_INTERVAL_MS = 20;
const MAIL_TIMEOUT_MS = 20_000;

async function waitForLinkToken(devApp, email) {
  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  for (;;) {
    const {items} = await (await devApp.request(`/dev/mailbox?to=${email}`)).json();
    if (items.length > 0) {
      return new URL(items[0].link).searchParams.get('token');
    }
    await delay(POLL_INTERVAL_MS, null, {signal});
  }
}

async function requestWithSwitches(devApp, switches, method, path) {
  const setSwitches = values => devApp.request('/dev/switches', {method: 'PUT', body: JSON.stringify(values)});
  await setSwitches(switches);
  const response = await devApp.request(path, {method});
  await setSwitches({failureStatus: null});
  return response;
}

/** @type {import('./smoke.test.js').SmokeScenario[]} */
export const accountsScenarios = [
  {
    name: 'reports its health',
    async run({client}) {
      assert.deepEqual((await client.get('/health')).body, {status: 'ok'});
    },
  },
  {
    name: 'shows the test logins on the dev page',
    async run({devApp}) {
      assert.ok((await (await devApp.request('/dev')).text()).includes(TEST_ACCOUNTS.mia.email));
    },
  },
  {
    name: 'answers 503 while that switch is on',
    async run({devApp}) {
      assert.equal((await requestWithSwitches(devApp, {failureStatus: 503}, 'GET', '/health')).status, 503);
    },
  },
  {
    name: 'answers a write with 409 while that switch is on',
    async run({devApp}) {
      assert.equal((await requestWithSwitches(devApp, {failureStatus: 409}, 'POST', '/activities')).status, 409);
    },
  },
  {
    name: 'signs a test login in and out',
    async run({client}) {
      const login = await client.post('/auth/login', {email: TEST_ACCOUNTS.mia.email, password: TEST_PASSWORD});
      const {body: tokens} = await client.post('/auth/refresh', login.body);
      await client.post('/auth/logout', tokens);

      assert.equal((await client.post('/auth/refresh', tokens)).body.error, 'invalid_token');
    },
  },
  {
    name: 'signs up and confirms the email through the mailbox',
    async run({app, devApp, client}) {
      const email = generateEmail();
      const {body: tokens} = await client.post('/auth/signup', {email, password: TEST_PASSWORD});
      const newClient = createTestClient(app, tokens);
      await newClient.post('/auth/magic-link/verify', {token: await waitForLinkToken(devApp, email)});

      assert.equal((await newClient.get('/me')).body.emailConfirmed, true);
    },
  },
  {
    name: 'previews a sign-in link',
    async run({devApp, client, user}) {
      await client.post('/auth/magic-link', {email: user.email});
      const {body} = await client.post('/auth/magic-link/preview', {token: await waitForLinkToken(devApp, user.email)});

      assert.equal(body.userId, user.id);
    },
  },
  {
    name: 'changes the profile, email and password',
    async run({client}) {
      const email = generateEmail();
      await client.put('/me', {firstRegistrationDate: '2024-06-03'});
      await client.put('/me/email', {email});
      await client.post('/me/email-confirmation');
      const {body} = await client.put('/me/password', {newPassword: TEST_PASSWORD});

      assert.deepEqual([body.firstRegistrationDate, body.pendingEmail, body.hasPassword], ['2024-06-03', email, true]);
    },
  },
  {
    name: 'deletes an account',
    async run({client}) {
      await client.delete('/me');

      assert.equal((await client.get('/me')).body.error, 'account_deleted');
    },
  },
];
