import {Text as NativeText, StyleSheet} from 'react-native';
import {typography, useTheme} from '../theme';

/** Large variants already read well, so they grow less with the system's text size. */
const MAX_FONT_SCALES = {display: 1.2, title: 1.5, headline: 1.6};

/** `variant` is a key of `typography`. `color` is a colour token; `tone` selects a tone's text colour instead. */
export function Text({variant = 'body', color = 'text', tone, isCentered = false, style, ...props}) {
  const {colors, tones} = useTheme();
  const colorStyle = {color: tone ? tones[tone].text : colors[color]};
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], colorStyle, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
