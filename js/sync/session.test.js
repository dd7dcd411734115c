import {buildActivity, buildActivityFields, buildEvidence, buildUser, TEST_USER_ID} from '../../test/builders';
import {createTokens, failWithNetworkError, replyError} from '../../test/fakeApi';
import {createFakeKeychain} from '../../test/fakes';
import {delayNextReply, flushPromises, startPhone} from '../../test/startPhone';
import {FORMAT_VERSION} from './localStore';

const OTHER_USER = buildUser({id: '00000000-0000-4000-8000-000000000002', email: 'other@example.com'});

async function getPhoneContents({services}) {
  const {storage, files, keychain} = services;
  return {entries: storage.getEntries(), paths: files.listPaths(), tokens: await keychain.getTokens()};
}
const EMPTY_CONTENTS = {entries: {}, paths: [], tokens: null};

async function startWithUnsyncedWork() {
  const {phone, api} = await startPhone({isOnline: false, localValues: {draft: 'Typed'}});
  await phone.actions.saveActivity(buildActivityFields(), await phone.pickFiles());
  phone.services.files.writeBytes('cache/exports/summary.pdf', 'PDF');
  return {phone, api};
}

async function rejectTokens({phone, api}, code) {
  const routes = ['POST /activities', 'POST /auth/refresh'];
  routes.forEach(route => api.setRoute(route, () => replyError(401, code)));
  await phone.setOnline(true);
  routes.forEach(api.resetRoute);
}

describe('launch', () => {
  test('shows the logbook while the server does not answer', async () => {
    const routes = {'GET /sync': () => new Promise(() => {})};
    const {phone} = await startPhone({activities: [buildActivity()], routes});
    expect([phone.getState().status, phone.read('activities').length]).toEqual(['signed_in', 1]);
  });

  test('discards tokens that outlived an uninstall', async () => {
    const {phone} = await startPhone({isSignedIn: false, services: {keychain: createFakeKeychain(createTokens())}});
    expect([phone.getState().status, await getPhoneContents(phone)]).toEqual(['signed_out', EMPTY_CONTENTS]);
  });

  test('without tokens asks for a sign-in', async () => {
    const {phone} = await startPhone();
    await phone.services.keychain.clearTokens();
    await phone.restart();
    expect(phone.getState()).toMatchObject({status: 'signed_out', signOutReason: 'session_expired'});
  });

  test('finishes a sign-out that was interrupted after the store was erased', async () => {
    const {phone} = await startWithUnsyncedWork();
    const {storage} = phone.services;
    await storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith('users/')));
    await phone.restart();
    expect(await getPhoneContents(phone)).toEqual(EMPTY_CONTENTS);
  });

  test.each([
    ['store_format_newer', 'formatVersion', String(FORMAT_VERSION + 1)],
    ['store_unreadable', 'formatVersion', 'x'],
    ['store_unreadable', 'activity/1', '{"title": "Private'],
  ])('reports %s for %s = %s, and changes nothing', async (storeErrorCode, key, value) => {
    const {phone} = await startPhone({activities: [buildActivity({evidence: [buildEvidence({isDownloaded: true})]})]});
    await phone.services.storage.setItem(`users/${TEST_USER_ID}/${key}`, value);
    const expectedContents = await getPhoneContents(phone);
    await phone.restart();
    expect(phone.getState()).toMatchObject({status: 'store_error', storeErrorCode});
    expect(await getPhoneContents(phone)).toEqual(expectedContents);
  });
});

describe('signIn', () => {
  test('pulls the logbook and gives the crash reporter the user id', async () => {
    const {phone} = await startPhone({isSignedIn: false, activities: [buildActivity()]});
    await phone.session.signIn(createTokens());
    await flushPromises();
    expect([phone.read('activities').length, phone.services.crashReporter.getUserId()]).toEqual([1, TEST_USER_ID]);
  });

  test('stores nothing when the user cannot be fetched', async () => {
    const {phone} = await startPhone({isSignedIn: false, routes: {'GET /me': failWithNetworkError}});
    await expect(phone.session.signIn(createTokens())).rejects.toMatchObject({code: 'network_error'});
    expect(await getPhoneContents(phone)).toEqual(EMPTY_CONTENTS);
  });

  test('as the signed-in user replaces the tokens and keeps the logbook open', async () => {
    const {phone} = await startPhone();
    const {logbook} = phone.getState();
    const tokens = createTokens();
    await phone.session.signIn(tokens);
    expect(await phone.services.keychain.getTokens()).toEqual(tokens);
    expect(phone.getState().logbook).toBe(logbook);
  });

  test('as another user never sends the first user’s changes with the new token', async () => {
    const {phone, api} = await startPhone({routes: {'POST /activities': () => replyError(503, 'unavailable')}});
    await phone.actions.saveActivity(buildActivityFields());
    api.database.updateDocument('user', OTHER_USER);
    await phone.session.signIn({accessToken: 'other-access', refreshToken: 'other-refresh'});
    await phone.actions.sync();
    const authorizations = api.getRequests('POST /activities').map(({headers}) => headers.Authorization);
    expect(authorizations).not.toContain('Bearer other-access');
    expect(phone.read('activities')).toEqual([]);
  });

  test('is cancelled by a sign-out that overtakes it', async () => {
    const {phone, api} = await startPhone();
    const releaseReply = delayNextReply(api, 'GET /me');
    const result = phone.session.signIn(createTokens()).catch(error => error);
    await phone.session.signOut();
    await releaseReply();
    expect([(await result).code, phone.getState().status]).toEqual(['cancelled', 'signed_out']);
  });
});

describe('signOut', () => {
  test('erases everything, also offline and with a full disk', async () => {
    const {phone} = await startWithUnsyncedWork();
    phone.services.storage.setFull(true);
    await phone.session.signOut();
    expect([phone.getState().status, await getPhoneContents(phone)]).toEqual(['signed_out', EMPTY_CONTENTS]);
  });

  test('cancels notifications and clears the crash reporter’s user id', async () => {
    const {phone} = await startPhone();
    const {notifications, crashReporter} = phone.services;
    await notifications.schedule({id: 'reminder', fireAt: Date.now() + 60_000});
    await phone.session.signOut();
    expect([notifications.getScheduled(), crashReporter.getUserId()]).toEqual([[], null]);
  });

  test('revokes the refresh token without waiting for the answer', async () => {
    const {phone, api} = await startPhone({routes: {'POST /auth/logout': () => new Promise(() => {})}});
    const {refreshToken} = await phone.services.keychain.getTokens();
    await phone.session.signOut();
    await flushPromises();
    expect(api.getRequests('POST /auth/logout')).toMatchObject([{body: {refreshToken}}]);
  });

  test('lets no late response or action write anything', async () => {
    const {phone, api} = await startPhone();
    const {actions} = phone;
    api.database.putActivity(buildActivity());
    const releaseReply = delayNextReply(api, 'GET /sync');
    actions.sync();
    await flushPromises();
    await phone.session.signOut();
    await releaseReply();
    await expect(actions.applyServerActivity(buildActivity())).rejects.toMatchObject({code: 'store_closed'});
    expect(await getPhoneContents(phone)).toEqual(EMPTY_CONTENTS);
  });
});

describe('a rejected refresh token', () => {
  test('signs out, and removes the tokens and exports', async () => {
    const context = await startWithUnsyncedWork();
    await rejectTokens(context, 'invalid_token');
    expect(context.phone.getState()).toMatchObject({status: 'signed_out', signOutReason: 'session_expired'});
    expect(await getPhoneContents(context.phone)).toMatchObject({
      tokens: null,
      paths: [expect.stringMatching(/^documents\//)],
    });
  });

  test('hides unsynced work from another user, and sends it when its owner returns', async () => {
    const {phone, api} = await startWithUnsyncedWork();
    await rejectTokens({phone, api}, 'invalid_token');

    api.database.updateDocument('user', OTHER_USER);
    await phone.session.signIn(createTokens());
    await phone.actions.sync();
    expect([phone.read('activities'), phone.read('local/draft')]).toEqual([[], undefined]);
    await phone.session.signOut();

    api.database.updateDocument('user', buildUser());
    await phone.session.signIn(createTokens());
    await phone.actions.sync({includeUploads: true});
    expect(api.database.listActivities()).toMatchObject([{evidence: [{}]}]);
  });
});

describe('a deleted account', () => {
  test.each([
    ['on another phone', context => rejectTokens(context, 'account_deleted')],
    ['on this phone', ({phone}) => phone.session.eraseDeletedAccount()],
  ])('%s erases everything', async (_, deleteAccount) => {
    const context = await startWithUnsyncedWork();
    await deleteAccount(context);
    expect(context.phone.getState()).toMatchObject({status: 'signed_out', signOutReason: 'account_deleted'});
    expect(await getPhoneContents(context.phone)).toEqual(EMPTY_CONTENTS);
  });
});
