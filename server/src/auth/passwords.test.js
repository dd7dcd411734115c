import {describe, expect, it} from 'vitest';
import {listTablesContaining} from '../../test/databaseContents.js';
import {getOutcome, logIn, signUpTestUser, TEST_PASSWORD, toSession} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, generateEmail} from '../../test/testUser.js';

const context = setUpTestContext();
const signUp = (email, password = TEST_PASSWORD) => context.client.post('/auth/signup', {email, password});
const INVALID_CREDENTIALS = {status: 401, error: 'invalid_credentials'};

describe('POST /auth/signup', () => {
  it('signs in an unconfirmed user without a profile', async () => {
    const {client, email} = await signUpTestUser(context);

    const {body} = await client.get('/me');

    expect(body).toMatchObject({email, emailConfirmed: false, hasPassword: true, fullName: null});
  });

  it('hashes the password with argon2id', async () => {
    const {email} = await signUpTestUser(context);

    const user = await context.repositories.users.findUserByEmail(email);

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores neither the password nor the tokens', async () => {
    const {accessToken, refreshToken} = await signUpTestUser(context);

    expect(await listTablesContaining(context.pool, [TEST_PASSWORD, accessToken, refreshToken])).toEqual([]);
  });

  it('refuses an email that differs from an existing one only in case and spaces', async () => {
    const {email} = await signUpTestUser(context);

    expect(getOutcome(await signUp(` ${email.toUpperCase()} `))).toEqual({status: 409, error: 'email_taken'});
  });

  it('creates one account from concurrent requests', async () => {
    const email = generateEmail();

    const responses = await Promise.all([signUp(email), signUp(email), signUp(email)]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    "mia.o'brien+cpd@smile-dental.com.au",
    'm_tran@health.nsw.gov.au',
    'smith&jones@example.com.au',
    'mia@example.xn--fiqs8s',
  ])('accepts the email %s', async email => {
    expect((await signUp(email)).status).toBe(201);
  });

  it.each([
    ['email', 'mia@example', TEST_PASSWORD],
    ['email', 'mia..tran@example.com', TEST_PASSWORD],
    ['email', 'mia@example.com, other@example.com', TEST_PASSWORD],
    ['email', 'mia@example.com\r\nBcc: other@example.com', TEST_PASSWORD],
    ['password', 'mia@example.com', 'short'],
    ['password', 'mia@example.com', 'x'.repeat(129)],
  ])('names the invalid %s in %j', async (field, email, password) => {
    const {status, body} = await signUp(email, password);

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});

describe('POST /auth/login', () => {
  it('signs in with the email typed in another case', async () => {
    const {email} = await signUpTestUser(context);

    const {client} = toSession(context, await logIn(context, `${email.toUpperCase()} `));

    expect((await client.get('/me')).body.email).toBe(email);
  });

  it('accepts an accented password in either Unicode form', async () => {
    const email = generateEmail();
    await signUp(email, 'mật khẩu của tôi'.normalize('NFC'));

    expect((await logIn(context, email, 'mật khẩu của tôi'.normalize('NFD'))).status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const {email} = await signUpTestUser(context);

    expect(getOutcome(await logIn(context, email, 'wrong'))).toEqual(INVALID_CREDENTIALS);
  });

  it('refuses an unknown email like a wrong password', async () => {
    expect(getOutcome(await logIn(context, generateEmail()))).toEqual(INVALID_CREDENTIALS);
  });

  it('refuses an account without a password like a wrong password', async () => {
    const {user} = await createTestUser(context);

    expect(getOutcome(await logIn(context, user.email))).toEqual(INVALID_CREDENTIALS);
  });
});
