import {StyleSheet, View} from 'react-native';
import {formatDateRange, formatHours} from '../strings/format';
import {spacing} from '../theme';
import {BadgeRow} from './Badge';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TYPE_ICONS = {
  course: 'school-outline',
  webinar: 'monitor-account',
  conference: 'account-group-outline',
  reading: 'book-open-page-variant-outline',
  other: 'lightbulb-on-outline',
};

/** An activity in a list, with its badges as `children`. */
export function ActivityRow({activity, onPress, children, ...props}) {
  const subtitle = [formatDateRange(activity), activity.providerName].filter(Boolean).join(' · ');
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      <IconTile icon={TYPE_ICONS[activity.type]} tone={activity.category} />
      <View style={styles.filling}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {activity.title}
          </Text>
          <Text variant="figure">{formatHours(activity.hours)}</Text>
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
        {children ? <BadgeRow style={styles.badges}>{children}</BadgeRow> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  filling: {flex: 1},
  // At a large text size the hours move below the title, which would otherwise break inside its words.
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  title: {flex: 1, minWidth: '66%'},
  badges: {marginTop: 6},
});
