import {getLocalDate} from 'cpd-rules';
import moment from 'moment';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function getToday() {
  return getLocalDate(new Date());
}

/** Timers pause in the background and the time zone can change there, so a return to the foreground also notifies. */
function subscribeToDateChange(listener) {
  let midnightTimer;
  const notifyAndReschedule = () => {
    listener();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(notifyAndReschedule, moment().add(1, 'day').startOf('day').diff(moment()));
  };
  notifyAndReschedule();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** Returns the phone's local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
