import Joi from 'joi';
import {changePassword} from '../api/account';
import {newPasswordSchema} from '../auth/credentialSchemas';
import {PasswordField} from '../auth/PasswordField';
import {useAccountForm} from '../auth/useAccountForm';
import {Button, FormScreen, Header, Text, useSnackbar} from '../components';
import {settingsStrings} from '../strings/settings';
import {useApiClient, useLogbook, useUser} from '../sync';
import {closeScreen} from './closeScreen';
import {CURRENT_PASSWORD_ERRORS, CurrentPasswordField, getCurrentPasswordSchema} from './CurrentPasswordField';

const strings = settingsStrings.password;

/** With `route.params.isRecovery` an emailed link has just been opened, and stands in for the current password. */
export function ChangePasswordScreen({navigation, route}) {
  const client = useApiClient();
  const {email, hasPassword} = useUser();
  const {applyServerUser, sync} = useLogbook();
  const showSnackbar = useSnackbar();
  const isRecovery = route.params?.isRecovery;
  const needsCurrentPassword = hasPassword && !isRecovery;

  async function savePassword(values) {
    try {
      await applyServerUser(await changePassword(client, values));
    } catch (error) {
      // The link was opened too long ago, or another phone has set a password since this one synced.
      if (error.code === 'current_password_required') {
        navigation.setParams({isRecovery: false});
        await sync();
      }
      throw error;
    }
    closeScreen(navigation);
    showSnackbar(strings.saved);
  }

  const {control, setFocus, submit, isSubmitting, submitError} = useAccountForm({
    schema: Joi.object({
      currentPassword: getCurrentPasswordSchema(needsCurrentPassword),
      newPassword: newPasswordSchema,
    }),
    defaultValues: {currentPassword: '', newPassword: ''},
    errorsByCode: CURRENT_PASSWORD_ERRORS,
    onSubmit: savePassword,
  });
  const title = hasPassword ? strings.changeTitle : strings.setTitle;

  return (
    <FormScreen
      header={<Header title={isRecovery ? strings.recoveryTitle : title} />}
      error={submitError}
      footer={<Button label={strings.submit} isBusy={isSubmitting} onPress={submit} />}>
      <Text color="textSecondary">{strings.introduction(email)}</Text>
      {needsCurrentPassword && (
        <CurrentPasswordField control={control} enterKeyHint="next" onSubmitEditing={() => setFocus('newPassword')} />
      )}
      <PasswordField control={control} name="newPassword" label={strings.label} isNew onSubmitEditing={submit} />
    </FormScreen>
  );
}
