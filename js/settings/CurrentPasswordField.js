import Joi from 'joi';
import {passwordSchema} from '../auth/credentialSchemas';
import {FieldLink} from '../auth/FieldLink';
import {PasswordField} from '../auth/PasswordField';
import {useLinkRequest} from '../auth/useLinkRequest';
import {Banner, useAnnouncement} from '../components';
import {settingsStrings} from '../strings/settings';
import {useUser} from '../sync';

const strings = settingsStrings.currentPassword;

export const CURRENT_PASSWORD_ERRORS = {
  wrong_password: {name: 'currentPassword', message: strings.wrong},
  current_password_required: {name: 'currentPassword', message: strings.required},
};

/** The schema of `currentPassword`, which is left out of the request when the form does not ask for it. */
export function getCurrentPasswordSchema(isRequired) {
  return isRequired ? passwordSchema.messages({'string.empty': strings.required}) : Joi.any().strip();
}

/** The form's `currentPassword` field, with a recovery link for a user who has forgotten it. */
export function CurrentPasswordField(props) {
  const {email} = useUser();
  const {mutate, isPending, isSuccess, errorMessage} = useLinkRequest();
  useAnnouncement(isSuccess ? strings.linkSent(email) : null);
  return (
    <>
      <PasswordField name="currentPassword" label={strings.label} {...props} />
      <FieldLink
        label={isPending ? strings.sending : strings.forgot}
        disabled={isPending}
        onPress={() => mutate({email, isRecovery: true})}
      />
      {isSuccess && <Banner icon="email-fast-outline" message={strings.linkSent(email)} />}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </>
  );
}
