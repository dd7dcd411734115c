import {getCycleForDate, getLocalDate} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {BadgeRow, DetailRow, Header, IconButton, ListCard, Screen, Text, TextCard} from '../components';
import {EvidenceSection} from '../evidence/EvidenceSection';
import {useEvidencePicker} from '../evidence/useEvidencePicker';
import {activityStrings} from '../strings/activities';
import {activityFormStrings} from '../strings/activityForm';
import {formatCycleYears, formatDateRange, formatHours} from '../strings/format';
import {ACTIVITY_TYPE_LABELS} from '../strings/labels';
import {useLogbook, useUser} from '../sync';
import {spacing} from '../theme';
import {ActivityBadges} from './ActivityBadges';
import {OrphanedActivityBanner, RejectedActivityBanner} from './ActivityProblemBanners';
import {MissingActivityScreen} from './MissingActivityScreen';
import {SyncBadge} from './SyncBadge';
import {hasUnresolvedChange} from './syncProblems';
import {useActivityDeletion} from './useActivityDeletion';
import {useRetainedActivity} from './useRetainedActivity';

const {detail: detailStrings} = activityStrings;

function ActivityHeading({activity}) {
  return (
    <View style={styles.heading}>
      <BadgeRow style={styles.badges}>
        <ActivityBadges activity={activity} />
        {/* An unresolved change has a banner instead. */}
        {!hasUnresolvedChange(activity) && <SyncBadge activity={activity} />}
      </BadgeRow>
      <Text role="heading" variant="headline" selectable>
        {activity.title}
      </Text>
      {activity.providerName ? <Text color="textSecondary">{activity.providerName}</Text> : null}
    </View>
  );
}

function ActivityFacts({activity}) {
  const {profession} = useUser();
  const {hours, startDate, endDate, type, source, verified, scanLat, scanLng} = activity;
  const sourceLabel = source === 'qr' && !verified ? detailStrings.editedSource : detailStrings.sourceLabels[source];
  return (
    <ListCard>
      <DetailRow label={activityFormStrings.hours} value={formatHours(hours)} />
      <DetailRow
        label={startDate === endDate ? detailStrings.date : detailStrings.dates}
        value={formatDateRange(activity)}
      />
      <DetailRow label={detailStrings.cycle} value={formatCycleYears(getCycleForDate(endDate, profession))} />
      <DetailRow label={activityFormStrings.type} value={ACTIVITY_TYPE_LABELS[type]} />
      <DetailRow label={detailStrings.source} value={sourceLabel} />
      {typeof scanLat === 'number' && (
        <DetailRow label={detailStrings.location} value={detailStrings.formatPosition(scanLat, scanLng)} />
      )}
    </ListCard>
  );
}

export function ActivityDetailScreen({route, navigation}) {
  const {activity, isRemoved} = useRetainedActivity(route.params.activityId);
  const {requestDeletion, isDeleting} = useActivityDeletion();
  const {attachEvidence} = useLogbook();
  const picker = useEvidencePicker({activity, onPick: pickedFiles => attachEvidence(activity.id, pickedFiles)});
  if (isRemoved && !isDeleting) {
    return <MissingActivityScreen />;
  }

  const isOrphaned = activity.syncState === 'deleted_elsewhere';
  const handleEdit = () => navigation.navigate('ActivityForm', {activityId: activity.id});
  const handleDelete = () => requestDeletion(activity);
  return (
    <Screen
      header={
        <Header>
          {!isOrphaned && <IconButton icon="pencil-outline" label={detailStrings.edit} onPress={handleEdit} />}
          <IconButton icon="trash-can-outline" label={activityStrings.deletion.action} onPress={handleDelete} />
        </Header>
      }>
      <ActivityHeading activity={activity} />
      {activity.syncState === 'rejected' && (
        <RejectedActivityBanner activity={activity} onEdit={handleEdit} onDelete={handleDelete} />
      )}
      {isOrphaned && <OrphanedActivityBanner activity={activity} onDelete={handleDelete} />}
      <ActivityFacts activity={activity} />
      <TextCard title={activityFormStrings.learningOutcome} text={activity.learningOutcome} />
      <TextCard title={activityFormStrings.notes} text={activity.notes} />
      <EvidenceSection activity={activity} picker={picker} />
      <Text variant="caption" color="textSecondary" isCentered>
        {detailStrings.loggedOn(getLocalDate(new Date(activity.createdAt)))}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, paddingHorizontal: spacing.xs},
  badges: {marginBottom: 6},
});
