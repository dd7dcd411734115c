import {StyleSheet, View} from 'react-native';
import {Banner} from '../components';
import {activityStrings} from '../strings/activities';
import {useActivities, useHasPulled, useIsOnline} from '../sync';
import {spacing} from '../theme';
import {ActivityFilterChips} from './ActivityFilterChips';
import {SyncProblemBanner} from './SyncProblemBanner';

/** The filters and notices that scroll with the list. */
export function ActivityListHeader({filters, onChangeFilters}) {
  const hasActivities = useActivities().length > 0;
  const hasPulled = useHasPulled();
  const isOnline = useIsOnline();
  const {selection, selectionMessage, clearSelection} = activityStrings.filters;
  return (
    <View style={styles.header}>
      {hasActivities && <ActivityFilterChips filters={filters} onChange={onChangeFilters} />}
      {filters.selection && (
        <Banner
          icon="filter-variant"
          title={filters.selection.label ?? selection}
          message={selectionMessage}
          actions={[{label: clearSelection, onPress: () => onChangeFilters({selection: null})}]}
        />
      )}
      {!hasPulled && hasActivities && (
        <Banner tone="warning" icon="cloud-download-outline" message={activityStrings.firstSync.incomplete} />
      )}
      {hasPulled && !isOnline && <Banner tone="warning" icon="cloud-off-outline" message={activityStrings.offline} />}
      <SyncProblemBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: spacing.md},
});
