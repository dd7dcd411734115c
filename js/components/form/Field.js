import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../../strings/common';
import {spacing} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

export function FieldError({message}) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
      <Text variant="caption" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or else its hint below. `hintTone` is "warning" for an unusual value. */
export function Field({ref, label, isOptional = false, hint, hintTone, error, style, children}) {
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {isOptional && <Text variant="secondary" color="textSecondary">{` ${commonStrings.optional}`}</Text>}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary" tone={hintTone}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  error: {flexDirection: 'row', gap: spacing.xs},
  errorIcon: {marginTop: 1},
  errorText: {flex: 1},
});
