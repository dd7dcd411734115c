import {describe, expect, it} from 'vitest';
import {getOutcome, toSession} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, signInTestUser} from '../../test/testUser.js';
import {ACCESS_TOKEN_LIFETIME_MS, REFRESH_TOKEN_LIFETIME_MS} from './sessionService.js';

const context = setUpTestContext();
const INVALID_TOKEN = {status: 401, error: 'invalid_token'};

const postRefresh = ({refreshToken}) => context.client.post('/auth/refresh', {refreshToken});
const refreshSession = async session => toSession(context, await postRefresh(session));
const logOut = ({refreshToken}) => context.client.post('/auth/logout', {refreshToken});

describe('an access token', () => {
  it('expires after its lifetime', async () => {
    const {client} = await createTestUser(context);

    context.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expect(getOutcome(await client.get('/me'))).toEqual(INVALID_TOKEN);
  });

  it('cannot be replaced by the refresh token', async () => {
    const {refreshToken} = await createTestUser(context);

    const response = await context.client.get('/me', {Authorization: `Bearer ${refreshToken}`});

    expect(getOutcome(response)).toEqual(INVALID_TOKEN);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const session = await createTestUser(context);
    context.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    const {client} = await refreshSession(session);

    expect((await client.get('/me')).body.id).toBe(session.user.id);
  });

  it('refuses an expired refresh token', async () => {
    const session = await createTestUser(context);

    context.clock.advanceTime(REFRESH_TOKEN_LIFETIME_MS);

    expect(getOutcome(await postRefresh(session))).toEqual(INVALID_TOKEN);
  });

  it('accepts the same token again after a lost response', async () => {
    const session = await createTestUser(context);
    await postRefresh(session);

    const retriedSession = await refreshSession(session);

    expect((await postRefresh(retriedSession)).status).toBe(200);
  });

  it('keeps the received successor valid when a delayed duplicate request arrives later', async () => {
    const session = await createTestUser(context);
    const receivedSession = await refreshSession(session);

    await postRefresh(session);

    expect((await postRefresh(receivedSession)).status).toBe(200);
  });

  it('revokes the family when a token is reused after its successor was used', async () => {
    const firstSession = await createTestUser(context);
    const latestSession = await refreshSession(await refreshSession(firstSession));

    const responses = [
      await postRefresh(firstSession),
      await postRefresh(latestSession),
      await latestSession.client.get('/me'),
    ];

    expect(responses.map(getOutcome)).toEqual([INVALID_TOKEN, INVALID_TOKEN, INVALID_TOKEN]);
  });

  it('lets only one of two successors of a copied token continue', async () => {
    const session = await createTestUser(context);
    const successors = [await refreshSession(session), await refreshSession(session)];

    const responses = await Promise.all(successors.map(postRefresh));

    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
  });

  it('leaves the user’s other phone signed in after a reuse', async () => {
    const session = await createTestUser(context);
    const otherPhone = await signInTestUser(context, session.user);
    await refreshSession(await refreshSession(session));

    await postRefresh(session);

    expect((await postRefresh(otherPhone)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const session = await createTestUser(context);

    await logOut(session);

    const responses = [await session.client.get('/me'), await postRefresh(session)];
    expect(responses.map(getOutcome)).toEqual([INVALID_TOKEN, INVALID_TOKEN]);
  });

  it('leaves the user’s other phone signed in', async () => {
    const session = await createTestUser(context);
    const otherPhone = await signInTestUser(context, session.user);

    await logOut(session);

    expect((await otherPhone.client.get('/me')).status).toBe(200);
  });

  it('succeeds when repeated', async () => {
    const session = await createTestUser(context);
    await logOut(session);

    expect((await logOut(session)).status).toBe(204);
  });
});
