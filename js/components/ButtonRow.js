import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../theme';

/**
 * Lays out buttons side by side, and stacks them when their labels do not fit on one line.
 * With `isLastDominant`, the last button takes most of the spare width.
 */
export function ButtonRow({isLastDominant = false, children}) {
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View
          key={button.key}
          style={[
            styles.cell,
            (isNarrow || isLastDominant) && styles.narrowCell,
            isLastDominant && button === buttons.at(-1) && styles.dominantCell,
          ]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '44%', maxWidth: '100%'},
  narrowCell: {minWidth: '33%'},
  dominantCell: {flexGrow: 10},
});
