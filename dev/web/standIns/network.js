import axios, {AxiosError} from 'axios';
import {getDeviceState, subscribeToDeviceState, subscribeToEvents} from '../deviceState';

// The `isOffline` switch cuts off only the API. The browser's own offline mode also stops reloads and PDF printing.
function isOnline() {
  return navigator.onLine && !getDeviceState().isOffline;
}

export const connectivity = {
  subscribe(listener) {
    let reportedValue;
    function reportChange() {
      if (reportedValue !== isOnline()) {
        reportedValue = isOnline();
        listener(reportedValue);
      }
    }
    const unsubscribes = [subscribeToEvents(['online', 'offline'], reportChange), subscribeToDeviceState(reportChange)];
    const timer = setTimeout(reportChange);
    return () => {
      clearTimeout(timer);
      unsubscribes.forEach(unsubscribe => unsubscribe());
    };
  },
};

export function createHttpClient() {
  const httpClient = axios.create({baseURL: `${window.location.origin}/api`});
  httpClient.interceptors.request.use(config => {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}
