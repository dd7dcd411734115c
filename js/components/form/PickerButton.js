import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {InputBox} from './InputBox';

/** Looks like an input, and opens a picker. It shows `text`, or `placeholder` while `text` is empty. */
export function PickerButton({label, text, placeholder, icon, error, isReadOnly = false, onPress}) {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      accessibilityHint={error}
      disabled={isReadOnly}
      onPress={handlePress}>
      <InputBox hasError={Boolean(error)} isReadOnly={isReadOnly}>
        <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={isReadOnly ? 'lock-outline' : icon} color="textSecondary" style={styles.icon} />
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: spacing.sm},
  icon: {marginLeft: 'auto', marginRight: spacing.md},
});
