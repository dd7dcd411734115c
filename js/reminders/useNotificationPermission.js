import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useSaveErrorHandler} from '../components';
import {useServices} from '../services/ServicesContext';
import {useLocalValue} from '../sync';

const QUERY_KEY = ['notificationPermission'];

/**
 * Shares the notification permission between screens, and checks it again on each return to the foreground.
 * `isOff` is false until the first check answers. `requestPermission` shows the system's prompt only while `canAsk`.
 */
export function useNotificationPermission() {
  const {permissions, crashReporter} = useServices();
  const queryClient = useQueryClient();
  const handleSaveError = useSaveErrorHandler();
  // Android's check answers "denied" both before the first prompt and after a refusal.
  const [hasAsked, setHasAsked] = useLocalValue('hasAskedForNotifications', false);
  const {data: status, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => appState === 'active' && refetch());
    return () => subscription.remove();
  }, [refetch]);

  const canAsk = status === 'denied' && !hasAsked;

  async function requestPermission() {
    if (canAsk) {
      try {
        queryClient.setQueryData(QUERY_KEY, await permissions.request('notifications'));
      } catch (error) {
        // A prompt that failed still counts as asked, so that Settings offers the system's settings instead.
        crashReporter.recordError(error);
      }
      await setHasAsked(true).catch(handleSaveError);
    }
  }

  return {isOff: status !== undefined && status !== 'granted', canAsk, requestPermission};
}
