import {act, screen} from '@testing-library/react-native';
import {buildUser} from '../../test/builders';
import {createTokens, replyError} from '../../test/fakeApi';
import {flushPromises} from '../../test/renderApp';
import {renderSettings} from '../../test/settingsScreens';
import {enterText, pressButton} from '../../test/userActions';

const ROUTE = 'PUT /me/password';
const user = buildUser();

function renderChangePassword(handler = () => user) {
  const routes = {
    [ROUTE]: handler,
    'POST /auth/magic-link': () => {},
    'POST /auth/magic-link/preview': () => ({purpose: 'reset_password', email: user.email, userId: user.id}),
    'POST /auth/magic-link/verify': createTokens,
  };
  return renderSettings({rowName: 'Change password', routes});
}

async function saveNewPassword() {
  await enterText('New password', 'incisor canine');
  await pressButton('Save password');
}

async function openRecoveryLink({services}) {
  await pressButton('Forgot it? Email me a link');
  act(() => services.links.emitUrl('cuspid://sign-in?token=abc'));
  await flushPromises();
}

test('sends both passwords and returns to Settings', async () => {
  const {api} = await renderChangePassword();
  await enterText('Current password', 'molar-crown');
  await saveNewPassword();
  expect(api.getRequests(ROUTE)[0].body).toEqual({currentPassword: 'molar-crown', newPassword: 'incisor canine'});
  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test('a wrong current password gets an inline error', async () => {
  await renderChangePassword(() => replyError(403, 'wrong_password'));
  await enterText('Current password', 'molar');
  await saveNewPassword();
  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('an account without a password can set one', async () => {
  await renderSettings({
    user: buildUser({hasPassword: false}),
    rowName: 'Set a password',
    routes: {[ROUTE]: () => user},
  });
  await saveNewPassword();
  expect(screen.getByRole('button', {name: 'Change password'})).toBeOnTheScreen();
});

test('a password that the server has saved is reported as saved on a full phone', async () => {
  const options = {user: buildUser({hasPassword: false}), rowName: 'Set a password', routes: {[ROUTE]: () => user}};
  const {services} = await renderSettings(options);
  services.storage.setFull(true);
  await saveNewPassword();
  expect(screen.getByText('Password saved')).toBeOnTheScreen();
});

test('an emailed link stands in for a forgotten current password', async () => {
  const app = await renderChangePassword();
  await openRecoveryLink(app);
  await saveNewPassword();
  expect(app.api.getRequests(ROUTE)[0].body).toEqual({newPassword: 'incisor canine'});
  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

test('the current password is asked for again once the link no longer counts', async () => {
  await openRecoveryLink(await renderChangePassword(() => replyError(403, 'current_password_required')));
  await saveNewPassword();
  expect(screen.getByText('Enter your current password.')).toBeOnTheScreen();
});
