import Joi from 'joi';
import {useEffect} from 'react';
import {Keyboard, View} from 'react-native';
import {logIn} from '../api/auth';
import {Banner, Button, Icon, Screen, Text, Touchable, useIsShortWindow} from '../components';
import {authStrings} from '../strings/auth';
import {useApiClient, useSession} from '../sync';
import {createStylesHook, radii, sizes, spacing} from '../theme';
import {emailSchema, passwordSchema} from './credentialSchemas';
import {EmailField} from './EmailField';
import {FieldLink} from './FieldLink';
import {PasswordField} from './PasswordField';
import {useAccountForm} from './useAccountForm';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';
import {useLinkRequest} from './useLinkRequest';
import {SHEET_OVERLAP, WelcomeHero} from './WelcomeHero';

const strings = authStrings.welcome;
const schema = Joi.object({email: emailSchema, password: passwordSchema});
const ERRORS_BY_CODE = {
  invalid_credentials: {name: 'password', message: strings.wrongCredentials},
  rate_limited: {message: strings.rateLimited},
};

function NewUserLinks({onCreateAccount}) {
  const styles = useStyles();
  return (
    <View style={styles.links}>
      <Touchable aria-label={strings.createAccount} onPress={() => onCreateAccount()} style={styles.createAccount}>
        <Text color="textSecondary" isCentered>
          {strings.newHere}{' '}
          <Text variant="rowTitle" color="primary">
            {strings.createAccount}
          </Text>
        </Text>
      </Touchable>
      <View style={styles.assurance}>
        <Icon name="shield-lock-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.assuranceText}>
          {strings.storedInAustralia}
        </Text>
      </View>
    </View>
  );
}

/** `route.params.email` fills in the email, for a user whom Create account sends back. */
export function WelcomeScreen({navigation, route}) {
  const styles = useStyles();
  const client = useApiClient();
  const {signIn, signOutReason} = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShort = useIsShortWindow();

  const linkRequest = useLinkRequest({
    onSuccess: (_data, {email}) => navigation.navigate('CheckEmail', {email}),
  });
  const {control, getValues, setValue, setFocus, clearErrors, submit, isSubmitting, submitError} = useAccountForm({
    schema,
    defaultValues: {email: '', password: ''},
    errorsByCode: ERRORS_BY_CODE,
    onSubmit: async credentials => {
      linkRequest.reset();
      await signIn(await logIn(client, credentials));
    },
  });

  useEffect(() => {
    if (route.params?.email) {
      setValue('email', route.params.email);
      clearErrors();
    }
  }, [route.params, setValue, clearErrors]);

  function openScreen(name, params) {
    navigation.navigate(name, {email: getValues('email'), ...params});
  }

  function requestLink() {
    const {value: email, error} = emailSchema.validate(getValues('email'));
    clearErrors();
    if (error) {
      openScreen('RequestLink');
    } else {
      Keyboard.dismiss();
      linkRequest.mutate({email});
    }
  }

  const errorMessage = submitError ?? linkRequest.errorMessage;
  const signInButton = <Button label={strings.signIn} isBusy={isSubmitting} onPress={submit} />;

  return (
    <Screen
      background="surface"
      hero={<WelcomeHero isCompact={isShort || Boolean(signOutReason)} />}
      footer={isKeyboardVisible ? signInButton : null}
      contentStyle={styles.sheet}>
      {signOutReason && <Banner {...strings.signOutNotices[signOutReason]} />}
      <EmailField control={control} onNext={() => setFocus('password')} />
      <PasswordField control={control} onSubmitEditing={submit} />
      <FieldLink label={strings.forgotPassword} onPress={() => openScreen('RequestLink', {isRecovery: true})} />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {!isKeyboardVisible && signInButton}
      <Button
        label={strings.emailLink}
        icon="email-fast-outline"
        variant="tonal"
        isBusy={linkRequest.isPending}
        onPress={requestLink}
      />
      <NewUserLinks onCreateAccount={() => openScreen('CreateAccount')} />
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  sheet: {
    marginTop: -SHEET_OVERLAP,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  links: {flexGrow: 1, justifyContent: 'space-between', marginTop: -spacing.xs},
  createAccount: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  assurance: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  assuranceText: {flexShrink: 1},
}));
