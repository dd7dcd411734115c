import {Children, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';
import {UploadBadge} from './EvidenceTiles';

const MIN_COLUMN_WIDTH = 124;
/** A tile's padding, border and gutter, with its share of the screen's margins. */
const COLUMN_PADDING = 36;

/** Lays out tiles in equal columns, as many as fit the widest badge at the user's text size. */
export function TileGrid({children}) {
  const {width} = useWindowDimensions();
  const [badgeWidth, setBadgeWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(width / Math.max(MIN_COLUMN_WIDTH, badgeWidth + COLUMN_PADDING)));
  return (
    <View style={styles.grid}>
      <View
        aria-hidden
        testID="badge-measurer"
        onLayout={({nativeEvent}) => setBadgeWidth(nativeEvent.layout.width)}
        style={styles.measurer}>
        <UploadBadge uploadState="uploaded" />
      </View>
      {Children.map(
        children,
        tile =>
          tile && (
            <View testID="tile-cell" style={[styles.cell, {width: `${100 / columnCount}%`}]}>
              {tile}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
  measurer: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
});
