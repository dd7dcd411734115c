import {StyleSheet, View} from 'react-native';
import {Button, Text, useConfirm} from '../components';
import {onboardingStrings} from '../strings/onboarding';
import {useSession, useUser} from '../sync';
import {AboutFields} from './AboutFields';
import {StepScreen} from './StepScreen';
import {useStepSubmit} from './useStepSubmit';

const strings = onboardingStrings.signOut;

export function AboutStep() {
  const {email} = useUser();
  const {signOut} = useSession();
  const confirmAction = useConfirm();
  const submitStep = useStepSubmit(['fullName', 'specialty'], 'RegistrationStep');

  const confirmSignOut = async () => {
    if (await confirmAction({title: strings.title, message: strings.message, confirmLabel: strings.action})) {
      await signOut();
    }
  };

  return (
    <StepScreen
      stepNumber={1}
      {...onboardingStrings.about}
      onBack={confirmSignOut}
      footer={<Button label={onboardingStrings.continue} onPress={submitStep} />}>
      <AboutFields />
      <View style={styles.account}>
        <Text variant="caption" color="textSecondary" style={styles.email}>
          {strings.signedInAs(email)}
        </Text>
        <Button label={strings.action} variant="text" onPress={confirmSignOut} style={styles.signOutButton} />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  account: {flexDirection: 'row', alignItems: 'center', marginTop: 'auto', marginBottom: -12},
  email: {flex: 1},
  signOutButton: {marginRight: -16},
});
