import Joi from 'joi';
import {changeEmail} from '../api/account';
import {emailSchema} from '../auth/credentialSchemas';
import {EmailField} from '../auth/EmailField';
import {useAccountAction} from '../auth/useAccountAction';
import {useAccountForm} from '../auth/useAccountForm';
import {useConfirmationBanner} from '../auth/useConfirmationBanner';
import {Banner, Button, FormScreen, Header, Text, useSnackbar} from '../components';
import {settingsStrings} from '../strings/settings';
import {useApiClient, useLogbook, useUser} from '../sync';
import {closeScreen} from './closeScreen';
import {CURRENT_PASSWORD_ERRORS, CurrentPasswordField, getCurrentPasswordSchema} from './CurrentPasswordField';

const strings = settingsStrings.email;

/** An unconfirmed email is replaced at once. A confirmed one needs the password, and stays until the link is opened. */
export function ChangeEmailScreen({navigation}) {
  const client = useApiClient();
  const {email, emailConfirmed, pendingEmail, hasPassword} = useUser();
  const {applyServerUser, sync} = useLogbook();
  const showSnackbar = useSnackbar();
  const banner = useConfirmationBanner();
  const needsCurrentPassword = emailConfirmed && hasPassword;

  async function saveEmail(values) {
    try {
      await applyServerUser(await changeEmail(client, values));
    } catch (error) {
      // Another phone has confirmed the email or set a password since this one synced.
      if (error.code === 'current_password_required') {
        await sync();
      }
      throw error;
    }
    closeScreen(navigation);
    showSnackbar(values.email === email ? strings.changeCancelled(email) : strings.sent(values.email));
  }

  // The server cancels a pending change when it receives the current email.
  const cancellation = useAccountAction(() => saveEmail({email}));
  const cancelAction = {label: strings.cancelChange, onPress: () => cancellation.isPending || cancellation.mutate()};
  const {control, setFocus, submit, isSubmitting, submitError} = useAccountForm({
    schema: Joi.object({
      email: emailSchema.invalid(email).messages({'any.invalid': strings.unchanged}),
      currentPassword: getCurrentPasswordSchema(needsCurrentPassword),
    }),
    defaultValues: {email: emailConfirmed ? '' : email, currentPassword: ''},
    errorsByCode: CURRENT_PASSWORD_ERRORS,
    onSubmit: saveEmail,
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
