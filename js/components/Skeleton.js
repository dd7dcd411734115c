import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {radii, spacing, useTheme} from '../theme';
import {ListCard} from './Card';

/** A grey block that stands in for content while it loads. */
export function Skeleton({width = '100%', height = 14, radius = radii.pill}) {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.divider}} />;
}

/** The loading state of a list whose rows have a tile and two lines. */
export function SkeletonList({rowCount = 4}) {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading}>
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} radius={radii.field} />
            <View style={styles.lines}>
              <Skeleton width="80%" />
              <Skeleton width="55%" height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14},
  lines: {flex: 1, gap: 10},
});
