import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {failWithNetworkError, replyError, waitForever} from '../../test/fakeApi';
import {renderApp} from '../../test/renderApp';
import {enterText, pressButton, pressReturnKey} from '../../test/userActions';

function renderWelcome(options) {
  return renderApp({isSignedIn: false, ...options});
}

async function signIn({email = 'mia@example.com', password = 'molar-crown'} = {}) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

describe('signing in with a password', () => {
  test('opens the dashboard', async () => {
    await renderWelcome();
    await signIn();
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('sends the email trimmed and in lower case, and the password as typed', async () => {
    const {api} = await renderWelcome();
    await signIn({email: ' Mia@Example.com ', password: ' Molar crown '});
    expect(api.getRequests('POST /auth/login')[0].body).toEqual({email: 'mia@example.com', password: ' Molar crown '});
  });

  test('empty fields get inline errors and no request', async () => {
    const {api} = await renderWelcome();
    await pressButton('Sign in');
    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.getRequests()).toEqual([]);
  });

  test.each([
    ['a wrong password', () => replyError(401, 'invalid_credentials'), /email and password don’t match/],
    ['no network', failWithNetworkError, /^No network/],
    ['a rate limit', () => replyError(429, 'rate_limited'), /too many tries/],
    ['an unavailable server', () => replyError(503, 'service_unavailable'), /isn’t responding/],
    ['an email that the server refuses', () => replyError(422, 'validation_failed'), /like name@example.com/],
  ])('%s is explained and keeps what was typed', async (_name, handler, expectedMessage) => {
    await renderWelcome({routes: {'POST /auth/login': handler}});
    await signIn();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('molar-crown');
  });

  test('a second attempt succeeds once the network is back', async () => {
    const {setOnline} = await renderWelcome({isOnline: false});
    await signIn();
    await setOnline(true);
    await pressButton('Sign in');
    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
  });

  test('a full phone is named as the cause', async () => {
    const {services} = await renderWelcome();
    services.storage.setFull(true);
    await signIn();
    expect(screen.getByText(/out of storage|free space/)).toBeOnTheScreen();
  });

  test('the return key sends no second request while the first is in flight', async () => {
    const {api} = await renderWelcome({routes: {'POST /auth/login': waitForever}});
    await signIn();
    await pressReturnKey('Password');
    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('the form', () => {
  test('the password can be revealed', async () => {
    await renderWelcome();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('each field has its keyboard, autofill hint and return key', async () => {
    await renderWelcome();
    expect(screen.getByLabelText('Email').props).toMatchObject({
      inputMode: 'email',
      autoComplete: 'email',
      enterKeyHint: 'next',
    });
    expect(screen.getByLabelText('Password').props).toMatchObject({
      autoComplete: 'current-password',
      enterKeyHint: 'go',
    });
  });

  test('Sign in moves out of the scrolling content while the keyboard is open', async () => {
    await renderWelcome();
    const isInScrollView = element =>
      Boolean(element) && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
    expect(isInScrollView(screen.getByRole('button', {name: 'Sign in'}))).toBe(true);
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY: 300, height: 268}}));
    expect(isInScrollView(screen.getByRole('button', {name: 'Sign in'}))).toBe(false);
  });
});

describe('after a forced sign-out', () => {
  test.each([
    ['invalid_token', 'Please sign in again'],
    ['account_deleted', 'Your account has been deleted'],
  ])('%s shows its notice', async (code, expectedTitle) => {
    const refuseToken = () => replyError(401, code);
    await renderApp({routes: {'GET /sync': refuseToken, 'POST /auth/refresh': refuseToken}});
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('requesting a link', () => {
  const routes = {'POST /auth/magic-link': () => {}};

  async function requestLink() {
    await enterText('Email', 'Mia@example.com');
    await pressButton('Email me a sign-in link');
  }

  test('sends it to the typed email and says so', async () => {
    const {api} = await renderWelcome({routes});
    await requestLink();
    expect(api.getRequests('POST /auth/magic-link')[0].body).toEqual({email: 'mia@example.com', purpose: 'sign_in'});
    expect(screen.getByText('We’ve sent a link to mia@example.com')).toBeOnTheScreen();
  });

  test('asks for the email when none is typed', async () => {
    await renderWelcome({routes});
    await pressButton('Email me a sign-in link');
    expect(screen.getByRole('heading', {name: 'Sign in with a link'})).toBeOnTheScreen();
  });

  test('stays on Welcome without a network', async () => {
    await renderWelcome({isOnline: false});
    await requestLink();
    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(screen.queryByText('Check your email')).toBeNull();
  });

  test('the link can be sent again', async () => {
    const {api} = await renderWelcome({routes});
    await requestLink();
    await pressButton('Send it again');
    expect(api.getRequests('POST /auth/magic-link')).toHaveLength(2);
    expect(screen.getByText(/sent a new link/)).toBeOnTheScreen();
  });

  test('a rate-limited resend is explained', async () => {
    const {api} = await renderWelcome({routes});
    await requestLink();
    api.setRoute('POST /auth/magic-link', () => replyError(429, 'rate_limited'));
    await pressButton('Send it again');
    expect(screen.getByText(/too many tries/)).toBeOnTheScreen();
  });
});
