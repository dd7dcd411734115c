import {requestSignInLink} from '../api/emailLinks';
import {useApiClient} from '../sync';
import {useAccountAction} from './useAccountAction';

/** A `useAccountAction` whose `mutate({email, isRecovery?})` has a sign-in link emailed. */
export function useLinkRequest(options) {
  const client = useApiClient();
  return useAccountAction(request => requestSignInLink(client, request), options);
}
