import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';

const STATES_BY_STATUS = {granted: 'granted', denied: 'denied', blocked: 'denied', unavailable: 'unavailable'};

/** A failed call counts as a refusal, whose screen leads to Settings and checks again on return. */
function resolveState(statusPromise) {
  return statusPromise.then(
    status => STATES_BY_STATUS[status],
    () => 'denied',
  );
}

/**
 * Asks for the camera once `isNeeded`, and checks again on each return to the foreground, such as from Settings.
 * @returns {'checking' | 'asking' | 'granted' | 'denied' | 'unavailable'}
 */
export function useCameraPermission(isNeeded) {
  const {permissions} = useServices();
  const [state, setState] = useState('checking');

  useEffect(() => {
    async function requestCamera() {
      const status = await permissions.check('camera');
      if (status !== 'denied') {
        return status;
      }
      setState('asking');
      return permissions.request('camera');
    }
    if (isNeeded) {
      resolveState(requestCamera()).then(setState);
    }
  }, [isNeeded, permissions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active' && state === 'denied') {
        resolveState(permissions.check('camera')).then(setState);
      }
    });
    return () => subscription.remove();
  }, [state, permissions]);

  return state;
}
