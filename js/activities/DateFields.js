import {EARLIEST_ACTIVITY_DATE, isBeforeFirstRegistration} from 'cpd-rules';
import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {DateField, FieldError, Text} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {useUser} from '../sync';
import {spacing} from '../theme';
import {useEarlierCycleLookup} from './useEarlierCycleLookup';

/** Returns what is unusual about how an activity that ends on `endDate` counts, or null. */
function useEndDateHint(endDate) {
  const user = useUser();
  const earlierCycle = useEarlierCycleLookup()(endDate);
  const sentences = [
    earlierCycle && activityFormStrings.earlierCycleHint(earlierCycle),
    isBeforeFirstRegistration({endDate}, user) &&
      activityFormStrings.beforeRegistrationHint(user.firstRegistrationDate),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** The start and end dates: side by side where they fit, with one error or hint below them. */
export function DateFields({form: {control, getValues, setValue, trigger}, latestDate, isReadOnly}) {
  const {errors} = useFormState({control, name: ['startDate', 'endDate']});
  const hint = useEndDateHint(useWatch({control, name: 'endDate'}));
  const error = errors.startDate ?? errors.endDate;

  // The maximum hours depend on the dates.
  const validateDependentFields = () => trigger(['startDate', 'endDate', ...(getValues('hours') ? ['hours'] : [])]);

  const handleStartDateChange = (date, previousDate) => {
    if (getValues('endDate') === previousDate) {
      setValue('endDate', date, {shouldDirty: true});
    }
    validateDependentFields();
  };

  const sharedProps = {
    control,
    isReadOnly,
    isErrorHidden: true,
    minimumDate: EARLIEST_ACTIVITY_DATE,
    maximumDate: latestDate,
    style: styles.field,
  };
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <DateField
          name="startDate"
          label={activityFormStrings.startDate}
          onChange={handleStartDateChange}
          {...sharedProps}
        />
        <DateField
          name="endDate"
          label={activityFormStrings.endDate}
          onChange={validateDependentFields}
          {...sharedProps}
        />
      </View>
      {error && <FieldError message={error.message} />}
      {!error && hint && (
        <Text variant="caption" tone="warning">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg},
  field: {flexGrow: 1, minWidth: '48%', maxWidth: '100%'},
});
