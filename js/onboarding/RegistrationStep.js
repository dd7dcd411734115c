import {getCycleForDate} from 'cpd-rules';
import {Button} from '../components';
import {useToday} from '../services/useToday';
import {onboardingStrings} from '../strings/onboarding';
import {FirstRegistrationFields} from './FirstRegistrationFields';
import {RegistrationFields} from './RegistrationFields';
import {StepScreen} from './StepScreen';
import {useStepSubmit} from './useStepSubmit';

export function RegistrationStep() {
  const cycle = getCycleForDate(useToday());
  const submitStep = useStepSubmit(['registrationNo', 'registrationExpiry', 'firstRegistrationDate'], 'CycleStep');
  return (
    <StepScreen
      stepNumber={2}
      {...onboardingStrings.registration}
      footer={<Button label={onboardingStrings.continue} onPress={submitStep} />}>
      <RegistrationFields />
      <FirstRegistrationFields cycle={cycle} />
    </StepScreen>
  );
}
