import Joi from 'joi';
import {requestSignInLink} from '../api/emailLinks';
import {Button, FormScreen, Header} from '../components';
import {authStrings} from '../strings/auth';
import {useApiClient} from '../sync';
import {emailSchema} from './credentialSchemas';
import {EmailField} from './EmailField';
import {FormIntroduction} from './FormIntroduction';
import {useAccountForm} from './useAccountForm';

const strings = authStrings.requestLink;
const schema = Joi.object({email: emailSchema});

/** Asks for the email to send a sign-in link to. `route.params` is `{email?, isRecovery?}`. */
export function RequestLinkScreen({navigation, route}) {
  const {email: initialEmail = '', isRecovery = false} = route.params ?? {};
  const client = useApiClient();
  const {control, submit, isSubmitting, submitError} = useAccountForm({
    schema,
    defaultValues: {email: initialEmail},
    onSubmit: async ({email}) => {
      await requestSignInLink(client, {email, isRecovery});
      navigation.navigate('CheckEmail', {email, isRecovery});
    },
  });

  return (
    <FormScreen
      header={<Header />}
      error={submitError}
      footer={<Button label={strings.submit} isBusy={isSubmitting} onPress={submit} />}>
      <FormIntroduction {...(isRecovery ? strings.recovery : strings.signIn)} />
      <EmailField control={control} onSubmitEditing={submit} />
    </FormScreen>
  );
}
