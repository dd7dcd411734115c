import {memo} from 'react';
import {View} from 'react-native';
import {Badge, BadgeRow, Divider, Icon, Text, Touchable} from '../components';
import {cvStrings} from '../strings/cv';
import {formatDateRange, formatHours} from '../strings/format';
import {createStylesHook, radii, spacing} from '../theme';
import {getExclusionReason} from './cvActivities';

const strings = cvStrings.activities;

function getIconProps(exclusionReason, isSelected) {
  if (exclusionReason) {
    return {name: 'paperclip-plus', color: 'textSecondary'};
  }
  return isSelected ? {name: 'checkbox-marked', color: 'primary'} : {name: 'checkbox-blank-outline', color: 'outline'};
}

/**
 * A checkbox for an eligible activity. Any other shows the reason, and opens the activity so that evidence can be added.
 * The rows of one year draw a card between them.
 */
export const CvActivityRow = memo(function Row({activity, isSelected, isFirst, isLast, onSelect, onOpen}) {
  const styles = useStyles();
  const exclusionReason = getExclusionReason(activity);
  const color = exclusionReason ? 'textSecondary' : 'text';
  const controlProps = exclusionReason
    ? {onPress: () => onOpen(activity.id)}
    : {role: 'checkbox', 'aria-checked': isSelected, onPress: () => onSelect([activity.id], !isSelected)};

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <Touchable style={styles.row} {...controlProps}>
        <Icon size={24} {...getIconProps(exclusionReason, isSelected)} />
        <View style={styles.filling}>
          <View style={styles.titleLine}>
            <Text variant="rowTitle" color={color} style={styles.filling}>
              {activity.title}
            </Text>
            <Text variant="figure" color={color}>
              {formatHours(activity.hours)}
            </Text>
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {[formatDateRange(activity), activity.providerName].filter(Boolean).join(' · ')}
          </Text>
          {exclusionReason && (
            <BadgeRow style={styles.reason}>
              <Badge label={strings.reasons[exclusionReason]} tone="warning" />
              <Text variant="label" color="primary">
                {strings.fixes[exclusionReason]}
              </Text>
            </BadgeRow>
          )}
        </View>
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  item: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  firstItem: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastItem: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  filling: {flex: 1},
  titleLine: {flexDirection: 'row', gap: spacing.sm},
  reason: {marginTop: 6, justifyContent: 'space-between'},
}));
