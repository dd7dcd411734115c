import {calculateRequiredHours} from 'cpd-rules';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  Banner,
  Button,
  DateField,
  EmptyState,
  FormScreen,
  Header,
  Screen,
  Text,
  useSaveErrorHandler,
} from '../components';
import {useToday} from '../services/useToday';
import {reportStrings} from '../strings/reports';
import {useLogbook, useUser} from '../sync';
import {useIsRequirementKnown, useRegisteredSinceDate} from './useRegisteredSinceDate';

const strings = reportStrings.registrationQuestion;

function FirstRegistrationDateForm({title, cycle, onBack, onSave}) {
  const user = useUser();
  const today = useToday();
  const {control, handleSubmit, watch, formState} = useForm({defaultValues: {firstRegistrationDate: ''}});
  const firstRegistrationDate = watch('firstRegistrationDate');
  const saveButton = (
    <Button
      label={strings.save}
      disabled={!firstRegistrationDate}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(onSave)}
    />
  );
  return (
    <FormScreen header={<Header title={title} onBack={onBack} />} footer={saveButton}>
      <Text role="heading" variant="headline">
        {strings.dateTitle}
      </Text>
      <Text color="textSecondary">{strings.dateMessage}</Text>
      <DateField
        control={control}
        name="firstRegistrationDate"
        label={strings.dateLabel}
        minimumDate={cycle.startDate}
        maximumDate={today}
      />
      {firstRegistrationDate ? (
        <Banner message={strings.estimate(cycle, calculateRequiredHours(cycle, {...user, firstRegistrationDate}))} />
      ) : null}
    </FormScreen>
  );
}

/** Renders `children` once the required hours of `cycle` are known, and until then asks. Both answers are saved offline. */
export function FirstRegistrationGate({title, cycle, children}) {
  const isRequirementKnown = useIsRequirementKnown(cycle);
  const {updateProfile} = useLogbook();
  const handleSaveError = useSaveErrorHandler();
  const [, setRegisteredSinceDate] = useRegisteredSinceDate();
  const [isEnteringDate, setIsEnteringDate] = useState(false);

  if (isRequirementKnown) {
    return children;
  }
  if (isEnteringDate) {
    return (
      <FirstRegistrationDateForm
        title={title}
        cycle={cycle}
        onBack={() => setIsEnteringDate(false)}
        onSave={changes => updateProfile(changes).catch(handleSaveError)}
      />
    );
  }
  return (
    <Screen header={<Header title={title} />} background="surface">
      <EmptyState icon="card-account-details-outline" title={strings.title(cycle)} message={strings.message(cycle)}>
        <Button label={strings.yes} onPress={() => setRegisteredSinceDate(cycle.startDate).catch(handleSaveError)} />
        <Button label={strings.no} variant="tonal" onPress={() => setIsEnteringDate(true)} />
      </EmptyState>
    </Screen>
  );
}
