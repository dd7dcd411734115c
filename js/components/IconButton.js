import {StyleSheet} from 'react-native';
import {radii, sizes, useTheme} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `label` is what a screen reader announces. `color` and `containerColor` are colour tokens. */
export function IconButton({icon, label, color = 'text', containerColor, onPress, style, ...props}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, containerColor && {backgroundColor: colors[containerColor]}, style]}
      {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
