import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Banner} from '../components';
import {onboardingStrings} from '../strings/onboarding';
import {useUser} from '../sync';

const strings = onboardingStrings.account;

/** Shows the account's email. Until it is confirmed the user can correct a typing mistake in it. */
export function AccountPanel({onSignOut}) {
  const navigation = useNavigation();
  const {email, emailConfirmed} = useUser();
  const correction = {label: strings.changeEmail, onPress: () => navigation.navigate('OnboardingChangeEmail')};
  const signOut = {label: strings.signOut, onPress: onSignOut};
  return (
    <Banner
      icon={emailConfirmed ? 'account-circle-outline' : 'email-check-outline'}
      message={emailConfirmed ? strings.confirmed(email) : strings.unconfirmed(email)}
      actions={emailConfirmed ? [signOut] : [correction, signOut]}
      style={styles.panel}
    />
  );
}

const styles = StyleSheet.create({
  panel: {marginTop: 'auto'},
});
