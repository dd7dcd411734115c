import {View} from 'react-native';
import {createStylesHook, radii, sizes, spacing} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field} from './Field';
import {useSelectionField} from './useSelectionField';

/**
 * A field that selects one of `options` (`[{value, label, description?}]`), shown as cards: stacked with radio icons,
 * or side by side when `isHorizontal` and they fit. `onChange(value)` follows a selection.
 */
export function RadioCardField({control, name, label, options, isHorizontal = false, onChange, ...fieldProps}) {
  const styles = useStyles();
  const {fieldRef, value, error, selectValue} = useSelectionField({control, name});
  return (
    <Field ref={fieldRef} label={label} error={error} {...fieldProps}>
      <View role="radiogroup" aria-label={label} style={[styles.group, isHorizontal && styles.horizontalGroup]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                selectValue(option.value);
                onChange?.(option.value);
              }}
              style={[
                styles.card,
                isHorizontal && styles.horizontalCard,
                error && styles.errorCard,
                isSelected && styles.selectedCard,
              ]}>
              {!isHorizontal && (
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              )}
              <View style={styles.texts}>
                <Text variant="rowTitle">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" color="textSecondary">
                    {option.description}
                  </Text>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  group: {gap: spacing.sm},
  horizontalGroup: {flexDirection: 'row', flexWrap: 'wrap'},
  horizontalCard: {flexGrow: 1, minWidth: '48%', maxWidth: '100%'},
  texts: {flexShrink: 1},
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  errorCard: {borderColor: colors.error},
  selectedCard: {
    paddingHorizontal: 13,
    paddingVertical: 12,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
