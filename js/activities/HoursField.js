import {StyleSheet} from 'react-native';
import {IconButton, TextField} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {sizes, typography} from '../theme';
import {stepHours} from './activitySchema';

/** Typed hours, between buttons that step them. */
export function HoursField({form: {control, getValues, setValue}, ...fieldProps}) {
  const renderStepButton = (direction, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color="primary"
      containerColor="primaryContainer"
      onPress={() =>
        setValue('hours', stepHours(getValues('hours'), direction), {shouldDirty: true, shouldValidate: true})
      }
      style={styles.stepButton}
    />
  );
  return (
    <TextField
      control={control}
      name="hours"
      label={activityFormStrings.hours}
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      before={renderStepButton(-1, 'minus', activityFormStrings.decreaseHours)}
      after={renderStepButton(1, 'plus', activityFormStrings.increaseHours)}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  stepButton: {width: sizes.control, height: sizes.control},
  input: {fontSize: typography.headline.fontSize, fontWeight: '700', textAlign: 'center'},
});
