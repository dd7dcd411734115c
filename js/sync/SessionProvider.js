import {useQueryClient} from '@tanstack/react-query';
import {createContext, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';
import {publishToQueryCache} from './localQueries';
import {createSession} from './session';

export const SessionContext = createContext(null);

export function SessionProvider({children}) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [session] = useState(() => createSession(services));
  const [state, setState] = useState(session.getState);

  useEffect(() => {
    const unsubscribe = session.subscribe(newState => {
      // No cached response of one user may be shown to the next.
      queryClient.removeQueries();
      if (newState.logbook) {
        publishToQueryCache(newState.logbook, queryClient);
      }
      // Signed-in screens stay mounted during their closing transition, and keep reading the closed logbook.
      setState(previousState => ({...newState, logbook: newState.logbook ?? previousState.logbook}));
    });
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        session.getState().logbook?.actions.sync();
      }
    });
    session.start();
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      session.stop();
    };
  }, [session, queryClient]);

  const value = useMemo(() => ({...state, session}), [state, session]);
  return <SessionContext.Provider value={value}>{children}</SessionContext.Provider>;
}
