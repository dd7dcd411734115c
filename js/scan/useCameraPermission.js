import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';

const STATES_BY_STATUS = {granted: 'granted', denied: 'denied', blocked: 'denied', unavailable: 'unavailable'};

/**
 * Asks for the camera once `isNeeded`, and checks again on each return to the foreground, such as from Settings.
 * @returns {'checking' | 'asking' | 'granted' | 'denied' | 'unavailable'}
 */
export function useCameraPermission(isNeeded) {
  const {permissions} = useServices();
  const [state, setState] = useState('checking');

  useEffect(() => {
    async function askForCamera() {
      let status = await permissions.check('camera');
      if (status === 'denied') {
        setState('asking');
        status = await permissions.request('camera');
      }
      setState(STATES_BY_STATUS[status]);
    }
    if (isNeeded) {
      askForCamera();
    }
  }, [isNeeded, permissions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && state === 'denied') {
        setState(STATES_BY_STATUS[await permissions.check('camera')]);
      }
    });
    return () => subscription.remove();
  }, [state, permissions]);

  return state;
}
