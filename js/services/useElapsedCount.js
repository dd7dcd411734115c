import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns how many of `timestamps` (epoch milliseconds) have passed, and renders again when that changes. */
export function useElapsedCount(timestamps) {
  return useSyncExternalStore(subscribeToClock, () => timestamps.filter(timestamp => timestamp <= Date.now()).length);
}
