import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import {setImmediate} from 'node:timers/promises';
import {App} from '../js/App';
import {createTestServices} from './createTestServices';

// Sync continues between a test's steps, and its updates reach React through react-query.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));
notifyManager.setBatchNotifyFunction(callback => act(callback));

// react-query keeps an unused query for five minutes, on a timer that must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

/** Lets all work finish that waits for no timer, which includes every request that the fake API answers at once. */
export function flushPromises() {
  return act(() => setImmediate());
}

async function launchApp(services) {
  render(<App services={services} />);
  await flushPromises();
}

/**
 * Renders the whole app with fake services and a fake API, and resolves after the launch and its first sync.
 * createTestServices.js describes the options.
 */
export async function renderApp(options) {
  const {services, api} = await createTestServices(options);
  await launchApp(services);

  /** Launches the app again on the same storage, files and keychain. */
  async function restartApp() {
    screen.unmount();
    await flushPromises();
    await launchApp(services);
  }

  async function setOnline(isOnline) {
    act(() => services.connectivity.setOnline(isOnline));
    await flushPromises();
  }

  return {services, api, restartApp, setOnline};
}
