import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 15_000;

/** Timers pause in the background, so a return to the foreground also notifies. */
export function subscribeToClock(listener) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the current minute in epoch milliseconds, and renders again when it changes. */
export function useNow() {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
