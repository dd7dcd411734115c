import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Chip} from '../Chip';
import {Field} from './Field';
import {useSelectionField} from './useSelectionField';

/** A field that selects one of a few `options` (`[{value, label}]`), shown as chips. */
export function ChipField({control, name, label, options, ...fieldProps}) {
  const {fieldRef, value, error, selectValue} = useSelectionField({control, name});
  return (
    <Field ref={fieldRef} label={label} error={error} {...fieldProps}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6},
});
