import {StyleSheet} from 'react-native';
import {Text, Touchable} from '../components';
import {sizes, spacing} from '../theme';

/** A small text action directly below a field, such as "Forgot password?". */
export function FieldLink({label, onPress, ...props}) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link} {...props}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
