import {Button, useConfirm} from '../components';
import {onboardingStrings} from '../strings/onboarding';
import {useSession} from '../sync';
import {AboutFields} from './AboutFields';
import {AccountPanel} from './AccountPanel';
import {StepScreen} from './StepScreen';
import {useStepSubmit} from './useStepSubmit';

export function AboutStep() {
  const {signOut} = useSession();
  const confirmAction = useConfirm();
  const submitStep = useStepSubmit(['fullName', 'specialty'], 'RegistrationStep');

  async function confirmSignOut() {
    if (await confirmAction(onboardingStrings.signOutDialog)) {
      await signOut();
    }
  }

  return (
    <StepScreen
      stepNumber={1}
      {...onboardingStrings.about}
      onBack={confirmSignOut}
      footer={<Button label={onboardingStrings.continue} onPress={submitStep} />}>
      <AboutFields />
      <AccountPanel onSignOut={confirmSignOut} />
    </StepScreen>
  );
}
