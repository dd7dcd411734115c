import {createFakeApi, failWithNetworkError, reply, replyError} from '../../test/fakeApi';
import {createFakeFiles, createFakeKeychain} from '../../test/fakes';
import {delayNextReply, flushPromises} from '../../test/startPhone';
import {createTokenStore} from '../sync/tokenStore';
import {logIn} from './auth';
import {createApiClient} from './client';
import {getUser} from './me';
import {REQUEST_TIMEOUT_MS, UPLOAD_STALL_TIMEOUT_MS} from './transport';

const OLD_TOKENS = {accessToken: 'old-access', refreshToken: 'old-refresh'};
const NEW_TOKENS = {accessToken: 'new-access', refreshToken: 'new-refresh'};

const requireNewToken = ({headers}) =>
  headers.Authorization === 'Bearer new-access' ? 'accepted' : replyError(401, 'invalid_token');

function setUpClient(routes) {
  const api = createFakeApi({routes: {'POST /auth/refresh': () => NEW_TOKENS, ...routes}});
  const keychain = createFakeKeychain(OLD_TOKENS);
  const tokenStore = createTokenStore(keychain);
  const files = createFakeFiles();
  files.setFetch(api.fetchFile);
  const onSessionEnd = jest.fn();
  const client = createApiClient({httpClient: api.httpClient, files, tokenStore, onSessionEnd});
  return {api, client, keychain, tokenStore, files, onSessionEnd};
}

afterEach(() => jest.useRealTimers());

describe('requests', () => {
  test('carry the access token and a timeout', async () => {
    const {api, client} = setUpClient();
    await getUser(client);
    expect(api.getRequests()).toMatchObject([
      {headers: {Authorization: 'Bearer old-access'}, timeout: REQUEST_TIMEOUT_MS},
    ]);
  });

  test('to a public route carry no token and never refresh', async () => {
    const {api, client} = setUpClient({'POST /auth/login': () => replyError(401, 'invalid_credentials')});
    await expect(logIn(client, {})).rejects.toMatchObject({code: 'invalid_credentials'});
    expect(api.getRequests().map(({headers}) => headers.Authorization)).toEqual([undefined]);
  });

  test.each([
    ['an API error', () => replyError(422, 'validation_failed', {title: 'x'}), {status: 422, fields: {title: 'x'}}],
    ['a proxy’s error page', () => reply(403, '<html>'), {code: 'http_error', isRejection: false}],
    ['a network failure', failWithNetworkError, {code: 'network_error', status: null}],
  ])('reject with an ApiError for %s', async (_, handler, expectedError) => {
    const {client} = setUpClient({'GET /me': handler});
    await expect(getUser(client)).rejects.toMatchObject({name: 'ApiError', ...expectedError});
  });

  test('in flight are cancelled when the client closes', async () => {
    const {api, client} = setUpClient();
    delayNextReply(api, 'GET /me');
    const result = getUser(client);
    await flushPromises();
    client.close();
    await expect(result).rejects.toMatchObject({code: 'cancelled'});
  });

  test('that upload time out only when their progress stalls', async () => {
    jest.useFakeTimers();
    const {api, client} = setUpClient({'POST /upload': () => new Promise(() => {})});
    const onError = jest.fn();
    client.request({method: 'post', url: '/upload', onUploadProgress: () => {}}).catch(onError);
    await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
    api.getRequests()[0].reportProgress(0.5);

    await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'network_error'}));
  });
});

describe('token refresh', () => {
  test('is shared by concurrent 401s', async () => {
    const {api, client} = setUpClient({'GET /me': requireNewToken});
    expect(await Promise.all([getUser(client), getUser(client)])).toEqual(['accepted', 'accepted']);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('also serves downloads', async () => {
    const {client, files} = setUpClient({'GET /file': requireNewToken});
    await client.download({url: '/file', path: 'cache/file'});
    expect(files.readBytes('cache/file').toString()).toBe('accepted');
  });

  test('uses no token that the keychain failed to store', async () => {
    const {api, client, keychain} = setUpClient({'GET /me': requireNewToken});
    jest.spyOn(keychain, 'setTokens').mockRejectedValueOnce(new Error('Keychain locked'));
    await expect(getUser(client)).rejects.toThrow('Keychain locked');
    expect(api.getRequests('GET /me')).toHaveLength(1);
  });

  test.each([
    ['a network error', failWithNetworkError],
    ['a 503', () => replyError(503, 'unavailable')],
    ['a 429', () => replyError(429, 'rate_limited')],
    ['a 409', () => replyError(409, 'conflict')],
    ['a proxy’s 401', () => reply(401, '<html>')],
  ])('that meets %s neither ends the session nor counts as a rejection', async (_, handler) => {
    const {client, onSessionEnd} = setUpClient({'GET /me': requireNewToken, 'POST /auth/refresh': handler});
    await expect(getUser(client)).rejects.toMatchObject({isRejection: false});
    expect(onSessionEnd).not.toHaveBeenCalled();
  });

  test.each([
    ['invalid_token', 'session_expired'],
    ['account_deleted', 'account_deleted'],
  ])('that is refused with %s ends the session as %s', async (code, expectedReason) => {
    const routes = {'GET /me': requireNewToken, 'POST /auth/refresh': () => replyError(401, code)};
    const {client, onSessionEnd} = setUpClient(routes);
    await expect(getUser(client)).rejects.toMatchObject({code});
    expect(onSessionEnd.mock.calls).toEqual([[expectedReason]]);
  });

  test('happens once: a second 401 ends the session', async () => {
    const {client, onSessionEnd} = setUpClient({'GET /me': () => replyError(401, 'invalid_token')});
    await expect(getUser(client)).rejects.toMatchObject({status: 401});
    expect(onSessionEnd.mock.calls).toEqual([['session_expired']]);
  });

  test('that is refused after a sign-in replaced the tokens continues with those', async () => {
    const {api, client, tokenStore} = setUpClient({'GET /me': requireNewToken});
    api.setRoute('POST /auth/refresh', async () => {
      await tokenStore.setTokens(NEW_TOKENS);
      return replyError(401, 'invalid_token');
    });
    expect(await getUser(client)).toBe('accepted');
  });

  test('that is answered after the tokens were cleared leaves the keychain empty', async () => {
    const {api, client, tokenStore, keychain} = setUpClient({'GET /me': requireNewToken});
    api.setRoute('POST /auth/refresh', async () => {
      await tokenStore.clearTokens();
      return NEW_TOKENS;
    });
    await expect(getUser(client)).rejects.toMatchObject({status: 401});
    expect(await keychain.getTokens()).toBeNull();
  });
});
