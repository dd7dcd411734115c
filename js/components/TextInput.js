import {TextInput as NativeTextInput, Platform} from 'react-native';
import {useTheme} from '../theme';

/** React Native's input, with the theme's placeholder, cursor and selection colours. */
export function TextInput(props) {
  const {colors} = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      // Android paints selectionColor opaque, which hides the selected text. It takes colorAccent from styles.xml.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      {...props}
    />
  );
}
