import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, sizes, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  filled: {container: 'primary', content: 'onPrimary'},
  tonal: {container: 'primaryContainer', content: 'primary'},
  text: {content: 'primary'},
  destructive: {container: 'error', content: 'onError'},
  destructiveText: {content: 'error'},
  hero: {container: 'heroAccent', content: 'onHeroAccent'},
  heroText: {content: 'heroAccent'},
};

/** A pill button. While `isBusy` it keeps its label and ignores presses. */
export function Button({label, icon, variant = 'filled', isBusy = false, disabled = false, onPress, style, ...props}) {
  const {colors} = useTheme();
  const {container, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        container ? {backgroundColor: colors[container]} : styles.textButton,
        disabled && styles.disabled,
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text variant="rowTitle" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  textButton: {minHeight: sizes.touchTarget},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
