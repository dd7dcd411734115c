import Joi from 'joi';
import {changePassword} from '../api/account';
import {newPasswordSchema} from '../auth/credentialSchemas';
import {PasswordField} from '../auth/PasswordField';
import {useAccountForm} from '../auth/useAccountForm';
import {Banner, Button, FormScreen, Header, Text} from '../components';
import {settingsStrings} from '../strings/settings';
import {useApiClient, useUser} from '../sync';
import {CURRENT_PASSWORD_ERRORS, CurrentPasswordField, getCurrentPasswordSchema} from './CurrentPasswordField';
import {useCredentialChange} from './useCredentialChange';

const strings = settingsStrings.password;

/**
 * With `route.params.isRecovery` an emailed link has just been opened, and stands in for the current password.
 * `route.params.isPasswordRemoved` means that opening it removed the account's password.
 */
export function ChangePasswordScreen({route}) {
  const client = useApiClient();
  const {email, hasPassword} = useUser();
  const completeChange = useCredentialChange();
  const {isRecovery, isPasswordRemoved} = route.params ?? {};
  const needsCurrentPassword = hasPassword && !isRecovery;

  const {control, setFocus, submit, isSubmitting, submitError} = useAccountForm({
    schema: Joi.object({
      currentPassword: getCurrentPasswordSchema(needsCurrentPassword),
      newPassword: newPasswordSchema,
    }),
    defaultValues: {currentPassword: '', newPassword: ''},
    errorsByCode: CURRENT_PASSWORD_ERRORS,
    onSubmit: values => completeChange(changePassword(client, values), strings.saved),
  });
  const title = hasPassword ? strings.changeTitle : strings.setTitle;

  return (
    <FormScreen
      header={<Header title={isRecovery ? strings.recoveryTitle : title} />}
      error={submitError}
      footer={<Button label={strings.submit} isBusy={isSubmitting} onPress={submit} />}>
      {isPasswordRemoved && <Banner icon="shield-check-outline" {...strings.removedNotice} />}
      <Text color="textSecondary">{strings.introduction(email)}</Text>
      {needsCurrentPassword && (
        <CurrentPasswordField control={control} enterKeyHint="next" onSubmitEditing={() => setFocus('newPassword')} />
      )}
      <PasswordField control={control} name="newPassword" label={strings.label} isNew onSubmitEditing={submit} />
    </FormScreen>
  );
}
