import {memo} from 'react';
import {View} from 'react-native';
import {ActivityRow, Badge, Divider, Icon, Text} from '../components';
import {activityStrings} from '../strings/activities';
import {createStylesHook, radii, spacing} from '../theme';
import {ActivityBadges} from './ActivityBadges';
import {SyncBadge} from './SyncBadge';

function EvidenceCount({fileCount}) {
  const styles = useStyles();
  if (fileCount === 0) {
    return <Badge label={activityStrings.badges.noEvidence} tone="warning" />;
  }
  return (
    <View role="img" aria-label={activityStrings.badges.fileCount(fileCount)} style={styles.evidenceCount}>
      <Icon name="paperclip" size={15} color="textSecondary" />
      <Text variant="chip" color="textSecondary">
        {fileCount}
      </Text>
    </View>
  );
}

/** One row of the virtualised list. The rows draw a card between them, so the first and last round its corners. */
export const ActivityListItem = memo(function Item({activity, isFirst, isLast, onOpen}) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <ActivityRow activity={activity} onPress={() => onOpen(activity.id)}>
        <ActivityBadges activity={activity} />
        <EvidenceCount fileCount={activity.evidence.length} />
        <SyncBadge activity={activity} />
      </ActivityRow>
      {!isLast && <Divider />}
    </View>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  item: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  firstItem: {paddingTop: 2, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastItem: {paddingBottom: 2, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  evidenceCount: {flexDirection: 'row', alignItems: 'center'},
}));
