import {requestSignInLink} from '../api/emailLinks';
import {useServices} from '../services/ServicesContext';
import {useApiClient} from '../sync';
import {setRecoveryRequested} from './recoveryRequest';

/** Returns `sendSignInLink({email, isRecovery})`. After a recovery link, the app asks for a new password. */
export function useSendSignInLink() {
  const client = useApiClient();
  const {storage} = useServices();
  return async function sendSignInLink({email, isRecovery = false}) {
    await setRecoveryRequested(storage, isRecovery);
    await requestSignInLink(client, email);
  };
}
