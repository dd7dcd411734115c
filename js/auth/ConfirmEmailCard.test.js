import {screen} from '@testing-library/react-native';
import {buildUser} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';

const user = buildUser({email: 'mia@exmaple.com', emailConfirmed: false});

test('a confirmed email shows no card', async () => {
  await renderApp();
  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test('an unconfirmed email is shown', async () => {
  await renderApp({user});
  expect(screen.getByText(/link we sent to mia@exmaple.com/)).toBeOnTheScreen();
});

test('the link can be sent again', async () => {
  await renderApp({user, routes: {'POST /me/email-confirmation': () => {}}});
  await pressButton('Resend');
  expect(screen.getByText('New link sent to mia@exmaple.com')).toBeOnTheScreen();
});

test('a resend without a network says so', async () => {
  await renderApp({user, isOnline: false});
  await pressButton('Resend');
  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
});

test('the email is corrected without the password', async () => {
  const {api} = await renderApp({user, routes: {'PUT /me/email': ({body}) => ({...user, ...body})}});
  await pressButton('Change email');
  await enterText('New email', 'mia@example.com');
  await pressButton('Send confirmation link');
  expect(api.getRequests('PUT /me/email')[0].body).toEqual({email: 'mia@example.com'});
  expect(screen.getByText(/link we sent to mia@example.com/)).toBeOnTheScreen();
});
