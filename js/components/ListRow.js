import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row with a title and an optional subtitle. It starts with `icon` (a name) or `leading` (an element), and ends with
 * `trailing`, which defaults to a chevron when the row has `onPress`; pass null for none.
 */
export function ListRow({icon, leading, title, subtitle, trailing, tone, onPress, ...props}) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress ? <Icon name="chevron-right" color="textSecondary" /> : null;
  return (
    <Container style={styles.row} {...(onPress && {onPress: () => onPress()})} {...props}>
      {icon ? <Icon name={icon} tone={tone ?? 'primary'} /> : leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A label with its value, which is `value` (text) or `children` (an element). */
export function DetailRow({label, value, children}) {
  return (
    <View accessible style={[styles.row, styles.detailRow]}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {children ?? (
        <Text variant="rowTitle" style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  detailRow: {justifyContent: 'space-between'},
  value: {flexShrink: 1, textAlign: 'right'},
});
