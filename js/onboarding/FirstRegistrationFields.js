import {calculateRequiredHours} from 'cpd-rules';
import {useFormContext, useWatch} from 'react-hook-form';
import {DateField, RadioCardField} from '../components';
import {useToday} from '../services/useToday';
import {profileStrings} from '../strings/onboarding';
import {ConditionalField} from './ConditionalField';

const strings = profileStrings.firstRegistration;

/** Asks whether the user was first registered during `cycle`, and if so on which date. */
export function FirstRegistrationFields({cycle}) {
  const today = useToday();
  const {control} = useFormContext();
  const hasDate = useWatch({name: 'hasFirstRegistrationDate'});
  const {requiredHours} = calculateRequiredHours(cycle, {firstRegistrationDate: null});
  const options = [
    {value: false, label: strings.before(cycle.startDate), description: strings.beforeDescription(requiredHours)},
    {value: true, label: strings.during(cycle.startDate), description: strings.duringDescription},
  ];
  return (
    <>
      <RadioCardField control={control} name="hasFirstRegistrationDate" label={strings.question} options={options} />
      <ConditionalField isVisible={hasDate}>
        <DateField
          control={control}
          name="firstRegistrationDate"
          label={strings.date}
          hint={strings.dateHint}
          minimumDate={cycle.startDate}
          maximumDate={today}
        />
      </ConditionalField>
    </>
  );
}
