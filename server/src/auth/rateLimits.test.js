import {beforeEach, describe, expect, it} from 'vitest';
import {getOutcome, logIn, signInByLink, signUpConfirmedUser, signUpTestUser} from '../../test/testAccount.js';
import {createTestClient} from '../../test/testClient.js';
import {setUpTestContext} from '../../test/testContext.js';
import {generateEmail} from '../../test/testUser.js';
import {createApp} from '../app.js';
import {RATE_LIMITS} from './rateLimits.js';

const context = setUpTestContext();
const RATE_LIMITED = {status: 429, error: 'rate_limited'};

beforeEach(() => context.db.deleteFrom('rateLimits').execute());

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({length: requestCount}, sendRequest));
}

function failLogins(email, attemptCount = RATE_LIMITS.passwordsPerEmail.points) {
  return repeatRequest(attemptCount, () => logIn(context, email, 'wrong'));
}

describe('the limit on passwords per account', () => {
  it('refuses even the right password once it is reached', async () => {
    const {email} = await signUpTestUser(context);
    await failLogins(email);

    expect(getOutcome(await logIn(context, email))).toEqual(RATE_LIMITED);
  });

  it('holds for concurrent attempts', async () => {
    const responses = await failLogins(generateEmail(), 15);

    expect(responses.filter(response => response.status === 401)).toHaveLength(RATE_LIMITS.passwordsPerEmail.points);
  });

  it('says when to retry', async () => {
    const email = generateEmail();
    await failLogins(email);

    const {headers} = await logIn(context, email);

    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('starts again after a successful login', async () => {
    const {email} = await signUpTestUser(context);
    await failLogins(email, RATE_LIMITS.passwordsPerEmail.points - 1);
    await logIn(context, email);

    expect((await logIn(context, email)).status).toBe(200);
  });

  it('covers the current password of a password change', async () => {
    const {email, client} = await signUpTestUser(context);
    await failLogins(email);

    const response = await client.put('/me/password', {currentPassword: 'wrong', newPassword: 'a new password'});

    expect(getOutcome(response)).toEqual(RATE_LIMITED);
  });

  it('is lifted by recovering the password through a link', async () => {
    const {email} = await signUpConfirmedUser(context);
    await failLogins(email);
    const {client} = await signInByLink(context, email);

    await client.put('/me/password', {newPassword: 'a new password'});

    expect((await logIn(context, email, 'a new password')).status).toBe(200);
  });
});

describe('the limit on links per email', () => {
  it('refuses a further request', async () => {
    const email = generateEmail();
    const requestLink = () => context.client.post('/auth/magic-link', {email});
    await repeatRequest(RATE_LIMITS.linksPerEmail.points, requestLink);

    expect(getOutcome(await requestLink())).toEqual(RATE_LIMITED);
  });

  it('covers resent confirmations', async () => {
    const {client} = await signUpTestUser(context);
    const resend = () => client.post('/me/email-confirmation');
    await repeatRequest(RATE_LIMITS.linksPerEmail.points, resend);

    expect(getOutcome(await resend())).toEqual(RATE_LIMITED);
  });
});

describe('the limits per IP address', () => {
  function createSender(path, trustedProxyCount) {
    const app = createApp({...context.dependencies, config: {...context.config, trustedProxyCount}});
    return forwardedFor =>
      createTestClient(app).post(
        path,
        {email: generateEmail(), password: 'any password'},
        {'X-Forwarded-For': forwardedFor},
      );
  }

  function exhaustCounters() {
    return context.db.updateTable('rateLimits').set({points: 1_000_000}).execute();
  }

  it('lets 500 dentists on one address each ask for a link', async () => {
    const send = createSender('/auth/magic-link', 1);

    const responses = await repeatRequest(500, () => send('203.0.113.7'));

    expect(responses.filter(response => response.status !== 204)).toEqual([]);
  });

  it.each(['/auth/login', '/auth/signup', '/auth/magic-link'])('applies to %s', async path => {
    const send = createSender(path, 1);
    await send('203.0.113.7');
    await exhaustCounters();

    expect(getOutcome(await send('203.0.113.7'))).toEqual(RATE_LIMITED);
  });

  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', 0, '203.0.113.8', 429],
    ['ignores an entry that the client added', 1, '203.0.113.8, 203.0.113.7', 429],
    ['counts another client of the same proxy separately', 1, '203.0.113.8', 204],
  ])('%s', async (title, trustedProxyCount, forwardedFor, expectedStatus) => {
    const send = createSender('/auth/magic-link', trustedProxyCount);
    await send('203.0.113.7');
    await exhaustCounters();

    expect((await send(forwardedFor)).status).toBe(expectedStatus);
  });
});
