import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Lays out buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '35%', maxWidth: '100%'},
});
