import {useEffect, useState} from 'react';
import {useServices} from '../services/ServicesContext';

/**
 * Looks up the phone's position while `isEnabled`, if the user has allowed it. A save uses whatever `position` is at
 * that moment and never waits for it. `requestAccess` shows the system's prompt, which `canAsk` says is possible.
 */
export function useScanLocation(isEnabled) {
  const {permissions, location} = useServices();
  const [status, setStatus] = useState(null);
  const [position, setPosition] = useState(null);

  useEffect(() => {
    permissions.check('location').then(setStatus, () => setStatus('unavailable'));
  }, [permissions]);

  useEffect(() => {
    if (isEnabled && status === 'granted') {
      location.getPosition().then(setPosition);
    }
  }, [isEnabled, status, location]);

  async function requestAccess() {
    const answer = await permissions.request('location').catch(() => 'unavailable');
    // After a refusal the offer is not repeated on this screen, even where the system would prompt again.
    setStatus(answer === 'granted' ? 'granted' : 'blocked');
  }

  return {
    position: isEnabled ? position : null,
    canAsk: isEnabled && status === 'denied',
    requestAccess,
  };
}
