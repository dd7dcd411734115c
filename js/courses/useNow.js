import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current minute in epoch milliseconds, so that a screen notices when a course starts or ends. */
export function useNow() {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
