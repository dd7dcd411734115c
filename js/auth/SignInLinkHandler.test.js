import {act, screen} from '@testing-library/react-native';
import {buildActivity, buildUser, EMPTY_PROFILE, TEST_USER_ID} from '../../test/builders';
import {createTokens, failWithNetworkError, replyError, waitForever} from '../../test/fakeApi';
import {createFakeCrashReporter, createFakeLinks} from '../../test/fakes';
import {flushPromises, renderApp} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';

const LINK = 'cuspid://sign-in?token=abc';
const PREVIEW = 'POST /auth/magic-link/preview';
const VERIFY = 'POST /auth/magic-link/verify';
const EMAIL = buildUser().email;
const OTHER_USER = buildUser({id: '00000000-0000-4000-8000-000000000002', email: 'sam@example.com'});

function renderWithLink({link, routes, initialUrl, ...options} = {}) {
  return renderApp({
    services: {links: createFakeLinks({initialUrl})},
    routes: {
      'POST /auth/magic-link': () => {},
      [PREVIEW]: () => ({purpose: 'sign_in', email: EMAIL, userId: TEST_USER_ID, isAccountUnconfirmed: false, ...link}),
      [VERIFY]: createTokens,
      ...routes,
    },
    ...options,
  });
}

async function emitLink({services}, url = LINK) {
  act(() => services.links.emitUrl(url));
  await flushPromises();
}

async function openLink(options) {
  const app = await renderWithLink(options);
  await emitLink(app);
  return app;
}

describe('while signed out', () => {
  test('a link that starts the app signs in', async () => {
    let resolveVerification;
    const routes = {[VERIFY]: () => new Promise(resolve => (resolveVerification = resolve))};
    await renderWithLink({isSignedIn: false, initialUrl: 'https://api.cuspid.test/sign-in?token=abc', routes});
    await flushPromises();
    resolveVerification(createTokens());
    await flushPromises();
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('a link that arrives while the app runs signs in and names the account', async () => {
    await openLink({isSignedIn: false});
    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('a link that is delivered twice is opened once', async () => {
    const app = await openLink({isSignedIn: false, routes: {[VERIFY]: waitForever}});
    await emitLink(app);
    expect(screen.getByText('Opening your link')).toBeOnTheScreen();
    expect(app.api.getRequests(VERIFY)).toHaveLength(1);
  });

  test('any other URL is ignored', async () => {
    const {api} = await renderWithLink({isSignedIn: false, initialUrl: 'cuspid://courses'});
    expect(api.getRequests()).toEqual([]);
  });

  test.each([
    ['link_expired', 'This link has expired'],
    ['link_used', 'This link has already been used'],
  ])('%s is explained and leads to a new link', async (code, expectedTitle) => {
    await openLink({isSignedIn: false, routes: {[PREVIEW]: () => replyError(410, code)}});
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await pressButton('Get a new link');
    expect(screen.getByRole('heading', {name: 'Sign in with a link'})).toBeOnTheScreen();
  });

  test('Retry signs in once the network is back', async () => {
    const {setOnline} = await openLink({isSignedIn: false, isOnline: false});
    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    await setOnline(true);
    await pressButton('Retry');
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('Retry does not use the link a second time', async () => {
    const {api} = await openLink({isSignedIn: false, routes: {'GET /me': failWithNetworkError}});
    api.resetRoute('GET /me');
    await pressButton('Retry');
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
    expect(api.getRequests(VERIFY)).toHaveLength(1);
  });

  test('a change-of-email link stays unused until its owner signs in', async () => {
    const {api} = await openLink({isSignedIn: false, link: {purpose: 'change_email'}});
    expect(screen.getByText('Sign in first')).toBeOnTheScreen();
    expect(api.getRequests(VERIFY)).toEqual([]);
  });

  test.each(['sign_in', 'confirm_email'])('a %s link that removes the password says so', async purpose => {
    await openLink({
      isSignedIn: false,
      link: {purpose, isAccountUnconfirmed: true},
      user: buildUser({hasPassword: false}),
    });
    expect(screen.getByRole('heading', {name: 'Choose a new password'})).toBeOnTheScreen();
    expect(screen.getByText(/old password no longer works/)).toBeOnTheScreen();
  });

  test('a link that cannot be read at launch is reported', async () => {
    const error = new Error('getInitialURL failed');
    const links = {...createFakeLinks(), getInitialUrl: () => Promise.reject(error)};
    const recordError = jest.fn();
    await renderApp({isSignedIn: false, services: {links, crashReporter: {...createFakeCrashReporter(), recordError}}});
    expect(recordError).toHaveBeenCalledWith(error);
  });
});

describe('a forgotten password', () => {
  async function requestResetLink() {
    await enterText('Email', EMAIL);
    await pressButton('Forgot password?');
    await pressButton('Email me a link');
  }

  function openResetLink(options) {
    return openLink({isSignedIn: false, link: {purpose: 'reset_password'}, ...options});
  }

  test('requests a reset link for the typed email', async () => {
    const {api} = await renderWithLink({isSignedIn: false});
    await requestResetLink();
    expect(api.getRequests('POST /auth/magic-link')[0].body).toEqual({email: EMAIL, purpose: 'reset_password'});
  });

  test('whose link has expired leads to another reset link', async () => {
    const app = await renderWithLink({isSignedIn: false, routes: {[PREVIEW]: () => replyError(410, 'link_expired')}});
    await requestResetLink();
    await emitLink(app);
    await pressButton('Get a new link');
    expect(screen.getByRole('heading', {name: 'Forgot your password?'})).toBeOnTheScreen();
  });

  test('is replaced without the current one, on a phone that did not request the link', async () => {
    const {api} = await openResetLink({routes: {'PUT /me/password': () => buildUser()}});
    await enterText('New password', 'incisor canine');
    await pressButton('Save password');
    expect(api.getRequests('PUT /me/password')[0].body).toEqual({newPassword: 'incisor canine'});
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('is replaced before onboarding when the account has no profile', async () => {
    const user = buildUser(EMPTY_PROFILE);
    await openResetLink({user, routes: {'PUT /me/password': () => user}});
    await enterText('New password', 'incisor canine');
    await pressButton('Save password');
    expect(screen.getByRole('heading', {name: 'About you'})).toBeOnTheScreen();
  });
});

describe('for the signed-in user', () => {
  test('a confirmation link carries the bearer token, so the password is kept', async () => {
    const {api} = await openLink({link: {purpose: 'confirm_email', isAccountUnconfirmed: true}});
    expect(api.getRequests(VERIFY)[0].headers.Authorization).toMatch(/^Bearer /);
    expect(screen.getByText('Your email is confirmed')).toBeOnTheScreen();
  });

  test('a change-of-email link names the new email', async () => {
    await openLink({link: {purpose: 'change_email', email: 'new@example.com'}});
    expect(screen.getByText('Your email is now new@example.com')).toBeOnTheScreen();
  });

  test('a new email that has since been taken is explained', async () => {
    await openLink({link: {purpose: 'change_email'}, routes: {[VERIFY]: () => replyError(409, 'email_taken')}});
    expect(screen.getByText('That email is now in use')).toBeOnTheScreen();
  });

  test('an expired link leaves the user signed in', async () => {
    await openLink({routes: {[PREVIEW]: () => replyError(410, 'link_expired')}});
    await pressButton('Close');
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('a link replaces a session that the server has revoked', async () => {
    const refuseToken = () => replyError(401, 'invalid_token');
    await openLink({
      routes: {
        'POST /auth/refresh': refuseToken,
        [VERIFY]: ({headers}) => (headers.Authorization ? refuseToken() : createTokens()),
      },
    });
    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });
});

describe('for another user', () => {
  const PENDING_TITLE = 'Implant planning';

  function openOtherUsersLink() {
    return openLink({
      link: {email: OTHER_USER.email, userId: OTHER_USER.id},
      activities: [buildActivity({title: PENDING_TITLE, syncState: 'pending'})],
      routes: {'POST /activities': () => replyError(503, 'service_unavailable')},
    });
  }

  test('the question names both accounts and the unsynced work', async () => {
    await openOtherUsersLink();
    expect(screen.getByText(`This link is for sam@example.com, but you’re signed in as ${EMAIL}.`)).toBeOnTheScreen();
    expect(screen.getByText(/^Not backed up yet: 1 change\./)).toBeOnTheScreen();
  });

  test('staying signed in leaves the link unused', async () => {
    const {api} = await openOtherUsersLink();
    await pressButton('Stay signed in');
    expect(api.getRequests(VERIFY)).toEqual([]);
    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  test('switching hides the first user’s unsynced work and keeps it on the phone', async () => {
    const {api, services} = await openOtherUsersLink();
    api.database.updateDocument('user', OTHER_USER);
    await pressButton('Switch accounts');
    expect(screen.getByText('Signed in as sam@example.com')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
    expect(await services.storage.getAllKeys()).toContainEqual(expect.stringMatching(`${TEST_USER_ID}/activity/`));
  });
});
