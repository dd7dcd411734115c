import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {flushPromises} from './renderApp';

/** Moves the app to `appState`, notifying the listeners that React Native's AppState mock recorded and still has. */
export async function changeAppState(appState) {
  const {calls, results} = AppState.addEventListener.mock;
  const listeners = calls
    .filter((call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  act(() => listeners.forEach(listener => listener(appState)));
  await flushPromises();
}
