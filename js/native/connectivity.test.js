import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test.each([
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, true],
  [{type: 'none', isConnected: false, isInternetReachable: false}, false],
  [{type: 'unknown', isConnected: null, isInternetReachable: null}, true],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('unsubscribes from the library', () => {
  const unsubscribeFromLibrary = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribeFromLibrary);

  createConnectivity().subscribe(() => {})();

  expect(unsubscribeFromLibrary).toHaveBeenCalled();
});

test('turns off the reachability requests to a third party', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
