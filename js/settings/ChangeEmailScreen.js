import Joi from 'joi';
import {changeEmail} from '../api/account';
import {emailSchema} from '../auth/credentialSchemas';
import {EmailField} from '../auth/EmailField';
import {useAccountAction} from '../auth/useAccountAction';
import {useAccountForm} from '../auth/useAccountForm';
import {useConfirmationBanner} from '../auth/useConfirmationBanner';
import {Banner, Button, FormScreen, Header, Text} from '../components';
import {settingsStrings} from '../strings/settings';
import {useApiClient, useUser} from '../sync';
import {CURRENT_PASSWORD_ERRORS, CurrentPasswordField, getCurrentPasswordSchema} from './CurrentPasswordField';
import {useCredentialChange} from './useCredentialChange';

const strings = settingsStrings.email;

/** An unconfirmed email is replaced at once. A confirmed one needs the password, and stays until the link is opened. */
export function ChangeEmailScreen() {
  const client = useApiClient();
  const {email, emailConfirmed, pendingEmail, hasPassword} = useUser();
  const completeChange = useCredentialChange();
  const banner = useConfirmationBanner();
  const needsCurrentPassword = emailConfirmed && hasPassword;

  // The server cancels a pending change when it receives the current email.
  const cancellation = useAccountAction(() =>
    completeChange(changeEmail(client, {email}), strings.changeCancelled(email)),
  );
  const cancelAction = {label: strings.cancelChange, onPress: cancellation.mutate};
  const {control, setFocus, submit, isSubmitting, submitError} = useAccountForm({
    schema: Joi.object({
      email: emailSchema.invalid(email).messages({'any.invalid': strings.unchanged}),
      currentPassword: getCurrentPasswordSchema(needsCurrentPassword),
    }),
    defaultValues: {email: emailConfirmed ? '' : email, currentPassword: ''},
    errorsByCode: CURRENT_PASSWORD_ERRORS,
    onSubmit: values => completeChange(changeEmail(client, values), strings.sent(values.email)),
  });

  return (
    <FormScreen
      header={<Header title={strings.title} />}
      error={submitError ?? cancellation.errorMessage}
      footer={<Button label={strings.submit} isBusy={isSubmitting} onPress={submit} />}>
      {banner ? (
        <Banner {...banner} actions={pendingEmail ? [...banner.actions, cancelAction] : banner.actions} />
      ) : (
        <Text color="textSecondary">{strings.current(email)}</Text>
      )}
      <EmailField
        control={control}
        label={strings.label}
        {...(needsCurrentPassword ? {onNext: () => setFocus('currentPassword')} : {onSubmitEditing: submit})}
      />
      {needsCurrentPassword && <CurrentPasswordField control={control} onSubmitEditing={submit} />}
    </FormScreen>
  );
}
