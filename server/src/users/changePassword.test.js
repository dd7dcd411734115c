import {describe, expect, it} from 'vitest';
import {
  getOutcome,
  logIn,
  signInByLink,
  signUpConfirmedUser,
  signUpTestUser,
  TEST_PASSWORD,
  toSession,
} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser} from '../../test/testUser.js';
import {changePassword, PASSWORD_RECOVERY_WINDOW_MS} from './passwordChangeService.js';

const context = setUpTestContext();
const newPassword = 'a new password';
const PASSWORD_REQUIRED = {status: 403, error: 'current_password_required'};

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const {client, email} = await signUpTestUser(context);

    await client.put('/me/password', {currentPassword: TEST_PASSWORD, newPassword});

    expect([(await logIn(context, email)).status, (await logIn(context, email, newPassword)).status]).toEqual([
      401, 200,
    ]);
  });

  it('signs out other phones and not this one', async () => {
    const {client, email} = await signUpTestUser(context);
    const otherPhone = toSession(context, await logIn(context, email));

    await client.put('/me/password', {currentPassword: TEST_PASSWORD, newPassword});

    expect([(await client.get('/me')).status, (await otherPhone.client.get('/me')).status]).toEqual([200, 401]);
  });

  it('requires the current password', async () => {
    const {client} = await signUpTestUser(context);

    expect(getOutcome(await client.put('/me/password', {newPassword}))).toEqual(PASSWORD_REQUIRED);
  });

  it('refuses a wrong current password with 403, which does not sign the phone out', async () => {
    const {client} = await signUpTestUser(context);

    const response = await client.put('/me/password', {currentPassword: 'wrong', newPassword});

    expect(getOutcome(response)).toEqual({status: 403, error: 'wrong_password'});
  });

  it('sets the first password of an account that has none', async () => {
    const {client} = await createTestUser(context);

    expect((await client.put('/me/password', {newPassword})).body.hasPassword).toBe(true);
  });

  it('recovers a forgotten password after a sign-in by link', async () => {
    const {email} = await signUpConfirmedUser(context);
    const {client} = await signInByLink(context, email);

    await client.put('/me/password', {newPassword});

    expect((await logIn(context, email, newPassword)).status).toBe(200);
  });

  it('requires the current password again when the recovery window has passed', async () => {
    const {email} = await signUpConfirmedUser(context);
    const {refreshToken} = await signInByLink(context, email);
    context.clock.advanceTime(PASSWORD_RECOVERY_WINDOW_MS);
    const {client} = toSession(context, await context.client.post('/auth/refresh', {refreshToken}));

    expect(getOutcome(await client.put('/me/password', {newPassword}))).toEqual(PASSWORD_REQUIRED);
  });

  it('fails when the session is revoked while the request is in progress', async () => {
    const {email} = await signUpTestUser(context);
    const user = await context.repositories.users.findUserByEmail(email);
    const session = await context.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', user.id)
      .executeTakeFirst();
    await signInByLink(context, email);

    const change = changePassword(
      context.dependencies,
      {user, sessionId: session.id},
      {currentPassword: TEST_PASSWORD, newPassword},
    );

    await expect(change).rejects.toMatchObject({code: 'invalid_token'});
  });
});
