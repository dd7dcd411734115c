import {normalizeRegistrationNo} from 'cpd-rules';
import {useFormContext, useWatch} from 'react-hook-form';
import {Platform, View} from 'react-native';
import {DateField, Icon, TextField} from '../components';
import {useToday} from '../services/useToday';
import {profileStrings} from '../strings/onboarding';
import {getExpiryHint, getRegistrationNoError, getRegistrationNoHint} from './registrationChecks';

function ValidMark() {
  return (
    <View accessible role="img" aria-label={profileStrings.registrationNo.valid}>
      <Icon name="check-circle" tone="success" />
    </View>
  );
}

/** Registration number and expiry, inside a `FormProvider` of `useProfileForm`. */
export function RegistrationFields() {
  const today = useToday();
  const {control, getValues, setValue} = useFormContext();
  const [registrationNo, registrationExpiry] = useWatch({name: ['registrationNo', 'registrationExpiry']});
  return (
    <>
      <TextField
        control={control}
        name="registrationNo"
        label={profileStrings.registrationNo.label}
        {...getRegistrationNoHint(registrationNo)}
        trailing={getRegistrationNoError(registrationNo) ? null : <ValidMark />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={Platform.select({ios: 'ascii-capable', default: 'default'})}
        enterKeyHint="done"
        onBlur={() => setValue('registrationNo', normalizeRegistrationNo(getValues('registrationNo')))}
      />
      <DateField
        control={control}
        name="registrationExpiry"
        label={profileStrings.expiry.label}
        hint={getExpiryHint(registrationExpiry, today)}
        hintTone="warning"
      />
    </>
  );
}
