import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';

/** One line of chips that scrolls under the screen's edges, which are `screenMargin` points away. */
export function ChipScroller({screenMargin = spacing.lg, style, children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, {marginHorizontal: -screenMargin}, style]}
      contentContainerStyle={[styles.chips, {paddingHorizontal: screenMargin}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target extends 6 points below its pill.
  scroller: {flexGrow: 0, marginBottom: -6},
  chips: {gap: spacing.sm},
});
