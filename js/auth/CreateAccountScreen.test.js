import {screen} from '@testing-library/react-native';
import {buildUser, EMPTY_PROFILE} from '../../test/builders';
import {replyError} from '../../test/fakeApi';
import {renderApp} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';

const EMAIL_TAKEN_ROUTES = {
  'POST /auth/signup': () => replyError(409, 'email_taken'),
  'POST /auth/login': () => replyError(401, 'invalid_credentials'),
};

async function createAccount({email = 'mia@example.com', password = 'molar-crown', ...options} = {}) {
  const app = await renderApp({isSignedIn: false, user: buildUser(EMPTY_PROFILE), ...options});
  await pressButton('Create an account');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Create account');
  return app;
}

test('a new account starts onboarding', async () => {
  await createAccount();
  expect(screen.getByRole('heading', {name: 'About you'})).toBeOnTheScreen();
});

test.each([
  [{email: 'mia@example'}, 'Enter an email address like name@example.com.'],
  [{password: 'molar'}, 'Use at least 8 characters.'],
  [{password: 'm'.repeat(129)}, 'Keep this to 128 characters or fewer.'],
])('invalid input %# gets an inline error and no request', async (values, expectedMessage) => {
  const {api} = await createAccount(values);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests()).toEqual([]);
});

test('a taken email is explained', async () => {
  await createAccount({routes: EMAIL_TAKEN_ROUTES});
  expect(screen.getByText('This email already has a Cuspid account.')).toBeOnTheScreen();
});

test('a taken email is carried over to the sign-in form', async () => {
  await createAccount({routes: EMAIL_TAKEN_ROUTES});
  await pressButton('Sign in with this email');
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@example.com');
});

test('a sign-up that is repeated after a lost response signs in', async () => {
  await createAccount({routes: {'POST /auth/signup': () => replyError(409, 'email_taken')}});
  expect(screen.getByRole('heading', {name: 'About you'})).toBeOnTheScreen();
});

test('no network keeps what was typed', async () => {
  await createAccount({isOnline: false});
  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('molar-crown');
});

test('the privacy page opens before signing up', async () => {
  await renderApp({isSignedIn: false});
  await pressButton('Create an account');
  await pressButton(/How your data is handled/);
  expect(screen.getByRole('heading', {name: 'What Cuspid keeps'})).toBeOnTheScreen();
});
