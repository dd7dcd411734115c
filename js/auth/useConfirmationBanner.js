import {resendEmailConfirmation} from '../api/account';
import {useSnackbar} from '../components';
import {authStrings} from '../strings/auth';
import {useApiClient, useUser} from '../sync';
import {getAccountErrorMessage} from './accountErrors';
import {useAccountAction} from './useAccountAction';

const strings = authStrings.confirmEmail;

/** Returns the `Banner` props that describe an email awaiting confirmation, with a Resend action; or null. */
export function useConfirmationBanner() {
  const client = useApiClient();
  const {email, emailConfirmed, pendingEmail} = useUser();
  const showSnackbar = useSnackbar();
  const resend = useAccountAction(() => resendEmailConfirmation(client), {
    onSuccess: () => showSnackbar(strings.resent(pendingEmail ?? email)),
    onError: error => showSnackbar(getAccountErrorMessage(error)),
  });

  if (emailConfirmed && !pendingEmail) {
    return null;
  }
  return {
    icon: 'email-check-outline',
    title: pendingEmail ? strings.newEmailTitle : strings.title,
    message: pendingEmail ? strings.newEmailMessage(pendingEmail, email) : strings.message(email),
    actions: [
      resend.isPending ? {label: strings.sending, onPress: () => {}} : {label: strings.resend, onPress: resend.mutate},
    ],
  };
}
