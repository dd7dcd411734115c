import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The library's reachability test polls a Google server. Sync finds out for itself whether the API answers.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
