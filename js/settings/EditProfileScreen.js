import {FormProvider, useFormContext, useWatch} from 'react-hook-form';
import {FieldLink} from '../auth/FieldLink';
import {Button, DateField, FormScreen, Header, useConfirm, useDiscardGuard, useSnackbar} from '../components';
import {AboutFields} from '../onboarding/AboutFields';
import {toProfile} from '../onboarding/profileForm';
import {RegistrationFields} from '../onboarding/RegistrationFields';
import {useProfileForm} from '../onboarding/useProfileForm';
import {useToday} from '../services/useToday';
import {commonStrings} from '../strings/common';
import {profileStrings} from '../strings/onboarding';
import {settingsStrings} from '../strings/settings';
import {useLogbook, useUser} from '../sync';
import {RequiredHoursCard} from './RequiredHoursCard';
import {listRequirementChanges} from './requirementChanges';

const strings = settingsStrings.profile;

/** Returns only the edited fields, so that saving keeps what another phone changed while the form was open. */
function getProfileChanges(values, initialValues) {
  const initialProfile = toProfile(initialValues);
  return Object.fromEntries(
    Object.entries(toProfile(values)).filter(([name, value]) => value !== initialProfile[name]),
  );
}

/** Unlike onboarding, which asks only about the current cycle, this accepts any past date or none. */
function FirstRegistrationDateField() {
  const today = useToday();
  const {control, setValue} = useFormContext();
  const date = useWatch({name: 'firstRegistrationDate'});

  function setDate(newDate) {
    setValue('hasFirstRegistrationDate', newDate !== null, {shouldDirty: true});
    setValue('firstRegistrationDate', newDate, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <>
      <DateField
        control={control}
        name="firstRegistrationDate"
        label={profileStrings.firstRegistration.date}
        isOptional
        hint={strings.firstRegistrationHint}
        maximumDate={today}
        onChange={setDate}
      />
      {date && <FieldLink label={strings.clearDate} onPress={() => setDate(null)} />}
      <RequiredHoursCard firstRegistrationDate={date} />
    </>
  );
}

export function EditProfileScreen({navigation}) {
  const user = useUser();
  const today = useToday();
  const {updateProfile} = useLogbook();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const form = useProfileForm();
  const {defaultValues, errors, isDirty, isSubmitting} = form.formState;
  const allowClose = useDiscardGuard(isDirty);

  /** The card with the new hours can be out of view when Save is pressed, so a dialog repeats them. */
  function confirmRequiredHours({firstRegistrationDate = user.firstRegistrationDate}) {
    const lines = listRequirementChanges(user, firstRegistrationDate, today).map(strings.change);
    const dialog = {title: strings.confirmTitle, message: lines.join('\n'), confirmLabel: strings.confirm};
    return lines.length === 0 || confirmAction(dialog);
  }

  async function saveProfile(values) {
    const changes = getProfileChanges(values, defaultValues);
    if (!(await confirmRequiredHours(changes))) {
      return;
    }
    try {
      await updateProfile(changes);
    } catch {
      form.setError('root', {message: commonStrings.storageFailed});
      return;
    }
    allowClose();
    navigation.goBack();
    showSnackbar(strings.saved);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<Header title={strings.title} />}
        error={errors.root?.message}
        footer={<Button label={commonStrings.save} isBusy={isSubmitting} onPress={form.handleSubmit(saveProfile)} />}>
        <AboutFields />
        <RegistrationFields />
        <FirstRegistrationDateField />
      </FormScreen>
    </FormProvider>
  );
}
