import {View} from 'react-native';
import {createStylesHook, radii, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A 36-point pill inside a 48-point touch target. `role` "radio" or "checkbox" also reports `isSelected`. */
export function Chip({label, icon, hasDropdown = false, isSelected = false, role = 'button', onPress, ...props}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...props}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? color : 'primary'} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasDropdown && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center'},
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
