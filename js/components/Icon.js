import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../theme';

/** A decorative Material Community icon. `color` and `tone` work as in `Text`. */
export function Icon({name, size = 22, color = 'text', tone, style}) {
  const {colors, tones} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={style}
    />
  );
}
