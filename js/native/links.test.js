import {Linking} from 'react-native';

import {links} from './links';

const SIGN_IN_URL = 'cuspid://sign-in?token=a';

test.each([
  [SIGN_IN_URL, SIGN_IN_URL],
  [undefined, null],
])('answers the launch URL %s as %s', async (url, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValueOnce(url);

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});

test('passes on a link that is opened while the app runs', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({url: SIGN_IN_URL});

  expect(listener).toHaveBeenCalledWith(SIGN_IN_URL);
});

test('removes its subscription', () => {
  const subscription = {remove: jest.fn()};
  Linking.addEventListener.mockReturnValueOnce(subscription);

  links.subscribe(() => {})();

  expect(subscription.remove).toHaveBeenCalled();
});
