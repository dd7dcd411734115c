import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../theme';

/** Lays out buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({children}) {
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, isNarrow && styles.narrowCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '44%', maxWidth: '100%'},
  narrowCell: {minWidth: '33%'},
});
