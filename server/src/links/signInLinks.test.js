import {describe, expect, it} from 'vitest';
import {listTablesContaining} from '../../test/databaseContents.js';
import {
  getOutcome,
  logIn,
  receiveLinkToken,
  requestLinkToken,
  signInByLink,
  signUpConfirmedUser,
  signUpTestUser,
  toSession,
} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, generateEmail} from '../../test/testUser.js';
import {MINUTE_MS} from '../clock.js';

const context = setUpTestContext();
const LINK_EXPIRED = {status: 410, error: 'link_expired'};

const verifyToken = (token, client = context.client) => client.post('/auth/magic-link/verify', {token});
const previewToken = token => context.client.post('/auth/magic-link/preview', {token});

describe('a sign-in link', () => {
  it('is requested with the same response whether or not the email has an account', async () => {
    const {user} = await createTestUser(context);

    const known = await context.client.post('/auth/magic-link', {email: user.email});
    const unknown = await context.client.post('/auth/magic-link', {email: generateEmail()});

    expect([unknown.status, unknown.body, [...unknown.headers]]).toEqual([204, known.body, [...known.headers]]);
  });

  it('signs in to the existing account', async () => {
    const {user} = await createTestUser(context);

    const {client} = await signInByLink(context, user.email);

    expect((await client.get('/me')).body.id).toBe(user.id);
  });

  it('creates a confirmed account for a new email', async () => {
    const email = generateEmail();

    const {client} = await signInByLink(context, email);

    expect((await client.get('/me')).body).toMatchObject({email, emailConfirmed: true, hasPassword: false});
  });

  it('keeps the password of a confirmed account', async () => {
    const {email} = await signUpConfirmedUser(context);

    await signInByLink(context, email);

    expect((await logIn(context, email)).status).toBe(200);
  });

  it('is stored only as a hash', async () => {
    const token = await requestLinkToken(context, generateEmail());

    expect(await listTablesContaining(context.pool, [token])).toEqual([]);
  });

  it('works for only one of several concurrent requests', async () => {
    const token = await requestLinkToken(context, generateEmail());

    const responses = await Promise.all([verifyToken(token), verifyToken(token), verifyToken(token)]);

    expect(responses.map(response => response.body.error).sort()).toEqual(['link_used', 'link_used', undefined]);
  });

  it('works until just before 15 minutes have passed', async () => {
    const token = await requestLinkToken(context, generateEmail());

    context.clock.advanceTime(15 * MINUTE_MS - 1);

    expect((await verifyToken(token)).status).toBe(200);
  });

  it('still works after another was requested', async () => {
    const email = generateEmail();
    const firstToken = await requestLinkToken(context, email);

    await requestLinkToken(context, email);

    expect((await verifyToken(firstToken)).status).toBe(200);
  });

  it('is not used by a request with an expired access token', async () => {
    const token = await requestLinkToken(context, generateEmail());

    const response = await context.client.post('/auth/magic-link/verify', {token}, {Authorization: 'Bearer expired'});

    expect([response.status, (await verifyToken(token)).status]).toEqual([401, 200]);
  });
});

describe.each([
  ['verify', verifyToken],
  ['preview', previewToken],
])('POST /auth/magic-link/%s', (name, postToken) => {
  it('answers link_expired after 15 minutes', async () => {
    const token = await requestLinkToken(context, generateEmail());

    context.clock.advanceTime(15 * MINUTE_MS);

    expect(getOutcome(await postToken(token))).toEqual(LINK_EXPIRED);
  });

  it('answers link_expired for an unknown token', async () => {
    expect(getOutcome(await postToken('unknown'))).toEqual(LINK_EXPIRED);
  });

  it('answers link_used for a used link, also after its expiry', async () => {
    const token = await requestLinkToken(context, generateEmail());
    await verifyToken(token);

    context.clock.advanceTime(60 * MINUTE_MS);

    expect(getOutcome(await postToken(token))).toEqual({status: 410, error: 'link_used'});
  });
});

describe('a password reset link', () => {
  async function requestResetToken(email) {
    await context.client.post('/auth/magic-link', {email, purpose: 'reset_password'});
    return receiveLinkToken(context, email);
  }

  it('names its purpose to whichever phone opens it', async () => {
    const {email} = await signUpConfirmedUser(context);

    const {body} = await previewToken(await requestResetToken(email));

    expect(body.purpose).toBe('reset_password');
  });

  it('allows a new password without the current one', async () => {
    const {email} = await signUpConfirmedUser(context);
    const {client} = toSession(context, await verifyToken(await requestResetToken(email)));

    const response = await client.put('/me/password', {newPassword: 'incisor canine'});

    expect(response.status).toBe(200);
  });

  it('is the only other kind of link that can be requested', async () => {
    const response = await context.client.post('/auth/magic-link', {email: generateEmail(), purpose: 'delete_account'});

    expect(response.status).toBe(422);
  });
});

describe('a preview', () => {
  it('names the link’s user', async () => {
    const {user} = await createTestUser(context);

    const {body} = await previewToken(await requestLinkToken(context, user.email));

    expect(body).toMatchObject({purpose: 'sign_in', email: user.email, userId: user.id});
  });

  it.each([
    ['an unconfirmed account', signUpTestUser, true],
    ['a confirmed account', signUpConfirmedUser, false],
    ['no account', () => ({email: generateEmail()}), false],
  ])('for %s says whether the account is unconfirmed', async (name, createAccount, isAccountUnconfirmed) => {
    const {email} = await createAccount(context);

    const {body} = await previewToken(await requestLinkToken(context, email));

    expect(body).toMatchObject({isAccountUnconfirmed});
  });

  it('does not use the link', async () => {
    const token = await requestLinkToken(context, generateEmail());

    await previewToken(token);

    expect((await verifyToken(token)).status).toBe(200);
  });
});

describe.each([
  ['sign-in', requestLinkToken],
  ['confirmation', receiveLinkToken],
])('a %s link for an unconfirmed account', (name, getToken) => {
  it('confirms the email and keeps the password on the phone that signed up', async () => {
    const {email, client} = await signUpTestUser(context);

    await verifyToken(await getToken(context, email), client);

    expect((await client.get('/me')).body).toMatchObject({emailConfirmed: true, hasPassword: true});
  });

  it('ends the password and tokens when it is opened elsewhere', async () => {
    const {email, client, refreshToken} = await signUpTestUser(context);

    await verifyToken(await getToken(context, email));

    const responses = [
      await client.get('/me'),
      await context.client.post('/auth/refresh', {refreshToken}),
      await logIn(context, email),
    ];
    expect(responses.map(response => response.status)).toEqual([401, 401, 401]);
  });

  it('ends the password when another user’s phone opens it', async () => {
    const {email} = await signUpTestUser(context);
    const otherUser = await createTestUser(context);

    await verifyToken(await getToken(context, email), otherUser.client);

    expect((await logIn(context, email)).status).toBe(401);
  });

  it('stops working when the email is corrected', async () => {
    const {email, client} = await signUpTestUser(context);
    const token = await getToken(context, email);

    await client.put('/me/email', {email: generateEmail()});

    expect(getOutcome(await verifyToken(token))).toEqual(LINK_EXPIRED);
  });
});
