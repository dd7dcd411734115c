import {DEFAULT_PROFESSION, SPECIALTIES} from 'cpd-rules';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Field, Icon, RadioCardField, SelectField, Text, TextField} from '../components';
import {InputBox} from '../components/form/InputBox';
import {PROFESSION_LABELS, SPECIALTY_LABELS} from '../strings/labels';
import {profileStrings} from '../strings/onboarding';
import {ConditionalField} from './ConditionalField';

const DIVISION_OPTIONS = [
  {value: false, label: profileStrings.generalDentist},
  {value: true, label: profileStrings.specialist, description: profileStrings.specialistDescription},
];
const SPECIALTY_OPTIONS = SPECIALTIES.map(value => ({value, label: SPECIALTY_LABELS[value]}));

/** Name, profession and division, inside a `FormProvider` of `useProfileForm`. */
export function AboutFields() {
  const {control} = useFormContext();
  const isSpecialist = useWatch({name: 'isSpecialist'});
  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label={profileStrings.fullName}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={profileStrings.profession} hint={profileStrings.professionHint}>
        <InputBox isReadOnly>
          <Text style={styles.profession}>{PROFESSION_LABELS[DEFAULT_PROFESSION]}</Text>
          <Icon name="tooth-outline" color="primary" style={styles.professionIcon} />
        </InputBox>
      </Field>
      <RadioCardField
        control={control}
        name="isSpecialist"
        label={profileStrings.division}
        options={DIVISION_OPTIONS}
      />
      <ConditionalField isVisible={isSpecialist}>
        <SelectField
          control={control}
          name="specialty"
          label={profileStrings.specialty}
          placeholder={profileStrings.specialtyPlaceholder}
          options={SPECIALTY_OPTIONS}
        />
      </ConditionalField>
    </>
  );
}

const styles = StyleSheet.create({
  profession: {flex: 1, paddingHorizontal: 14},
  professionIcon: {marginRight: 12},
});
