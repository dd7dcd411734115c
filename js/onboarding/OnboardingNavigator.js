import {useEffect} from 'react';
import {FormProvider} from 'react-hook-form';
import {ScreenStack} from '../navigation/ScreenStack';
import {ChangeEmailScreen} from '../settings/ChangeEmailScreen';
import {ChangePasswordScreen} from '../settings/ChangePasswordScreen';
import {useLocalValue} from '../sync';
import {AboutStep} from './AboutStep';
import {CycleStep} from './CycleStep';
import {RegistrationStep} from './RegistrationStep';
import {useProfileForm} from './useProfileForm';

const SCREENS = [
  {name: 'AboutStep', component: AboutStep},
  {name: 'RegistrationStep', component: RegistrationStep},
  {name: 'CycleStep', component: CycleStep},
  // The names differ from those in Settings, or React Navigation would keep these routes when the tabs replace this stack.
  {name: 'OnboardingChangeEmail', component: ChangeEmailScreen},
  {name: 'OnboardingChangePassword', component: ChangePasswordScreen},
];

/** The steps share one form, so Back keeps every value. Each change is also stored as a draft for the next launch. */
export function OnboardingNavigator() {
  const [draftValues, setDraftValues] = useLocalValue('onboardingDraft', null);
  const form = useProfileForm(draftValues);
  const {subscribe} = form;

  useEffect(() => {
    // A draft that cannot be stored must not interrupt typing: the form still holds the values.
    const storeDraft = ({values}) => setDraftValues({...values}).catch(() => {});
    return subscribe({formState: {values: true}, callback: storeDraft});
  }, [subscribe, setDraftValues]);

  return (
    <FormProvider {...form}>
      <ScreenStack screens={SCREENS} />
    </FormProvider>
  );
}
