import Joi from 'joi';
import {logIn, signUp} from '../api/auth';
import {Button, FormScreen, Header, ListRow} from '../components';
import {authStrings} from '../strings/auth';
import {useApiClient, useSession} from '../sync';
import {emailSchema, newPasswordSchema} from './credentialSchemas';
import {EmailField} from './EmailField';
import {FormIntroduction} from './FormIntroduction';
import {PasswordField} from './PasswordField';
import {useAccountForm} from './useAccountForm';

const strings = authStrings.createAccount;
const schema = Joi.object({email: emailSchema, password: newPasswordSchema});

/** After a lost response, the repeated sign-up finds its own email taken. The same credentials then sign in. */
async function signUpOrLogIn(client, credentials) {
  try {
    return await signUp(client, credentials);
  } catch (signUpError) {
    if (signUpError.code !== 'email_taken') {
      throw signUpError;
    }
    return logIn(client, credentials).catch(logInError => {
      throw logInError.code === 'network_error' ? logInError : signUpError;
    });
  }
}

export function CreateAccountScreen({navigation, route}) {
  const client = useApiClient();
  const {signIn} = useSession();
  const {control, errors, getValues, setFocus, submit, isSubmitting, submitError} = useAccountForm({
    schema,
    defaultValues: {email: route.params.email, password: ''},
    onSubmit: async credentials => signIn(await signUpOrLogIn(client, credentials)),
  });

  return (
    <FormScreen
      header={<Header />}
      error={submitError}
      footer={<Button label={strings.submit} isBusy={isSubmitting} onPress={submit} />}>
      <FormIntroduction title={strings.title} subtitle={strings.subtitle} />
      <EmailField control={control} onNext={() => setFocus('password')} />
      {errors.email?.type === 'email_taken' && (
        <Button
          label={strings.signInInstead}
          variant="tonal"
          onPress={() => navigation.popTo('Welcome', {email: getValues('email')})}
        />
      )}
      <PasswordField control={control} isNew onSubmitEditing={submit} />
      <ListRow
        icon="shield-lock-outline"
        title={authStrings.welcome.storedInAustralia}
        subtitle={strings.privacy}
        onPress={() => navigation.navigate('SignedOutPrivacy')}
      />
    </FormScreen>
  );
}
