import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {radii, sizes, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS = {error: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline'};

/** A tinted message, with optional `actions` (`[{label, onPress}]`) and a dismiss button. Errors are announced. */
export function Banner({tone = 'primary', icon, title, message, actions = [], onDismiss, style}) {
  const {tones} = useTheme();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: tones[tone].container}, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} size={20} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" tone={tone} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" tone={tone}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="label" tone={tone} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={commonStrings.dismiss}
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  content: {flex: 1},
  title: {fontWeight: '700'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginTop: -spacing.xs, marginBottom: -12},
  action: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
  actionLabel: {fontWeight: '700', textDecorationLine: 'underline'},
  dismissButton: {margin: -spacing.md, marginLeft: -spacing.sm},
});
