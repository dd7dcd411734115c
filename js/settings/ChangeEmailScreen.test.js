import {screen} from '@testing-library/react-native';
import {buildUser} from '../../test/builders';
import {failWithNetworkError, replyError} from '../../test/fakeApi';
import {renderSettings} from '../../test/settingsScreens';
import {enterText, pressButton} from '../../test/userActions';

const ROUTE = 'PUT /me/email';
const changingUser = buildUser({pendingEmail: 'new@example.com'});

function renderChangeEmail(handler, options) {
  return renderSettings({rowName: /^Change email/, routes: {[ROUTE]: handler}, ...options});
}

async function submitEmail(email) {
  await enterText('New email', email);
  await enterText('Current password', 'molar-crown');
  await pressButton('Send confirmation link');
}

test('a confirmed email stays until the new one is confirmed', async () => {
  const {api} = await renderChangeEmail(() => changingUser);
  await submitEmail('New@example.com');
  expect(api.getRequests(ROUTE)[0].body).toEqual({email: 'new@example.com', currentPassword: 'molar-crown'});
  expect(screen.getByText('mia.nguyen@example.com, changing to new@example.com')).toBeOnTheScreen();
});

test('the current email is refused as the new one', async () => {
  await renderChangeEmail(() => changingUser);
  await submitEmail(' Mia.Nguyen@example.com');
  expect(screen.getByText('That’s already your email.')).toBeOnTheScreen();
});

test.each([
  ['a taken email', () => replyError(409, 'email_taken'), 'This email already has a Cuspid account.'],
  ['a wrong password', () => replyError(403, 'wrong_password'), 'That isn’t your current password.'],
  ['no network', failWithNetworkError, /^No network/],
])('%s is explained', async (_name, handler, expectedMessage) => {
  await renderChangeEmail(handler);
  await submitEmail('new@example.com');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a pending change can be cancelled', async () => {
  const {api} = await renderChangeEmail(() => buildUser(), {user: changingUser});
  await pressButton('Cancel change');
  expect(api.getRequests(ROUTE)[0].body).toEqual({email: changingUser.email});
  expect(screen.queryByText(/changing to/)).toBeNull();
});
