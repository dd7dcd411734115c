import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {CATEGORY_LABELS} from '../strings/labels';
import {radii, spacing, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A small read-only label in one of the theme's tones. */
export function Badge({label, icon, tone = 'neutral'}) {
  const {tones} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].container}]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="chip" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CategoryBadge({category}) {
  return <Badge label={CATEGORY_LABELS[category]} tone={category} />;
}

export function VerifiedBadge() {
  return <Badge label={commonStrings.verified} icon="check-decagram" tone="verified" />;
}

export function BadgeRow({children, style}) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});
