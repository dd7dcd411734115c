import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, SkeletonList, useIsShortWindow} from '../components';
import {activityStrings} from '../strings/activities';
import {commonStrings} from '../strings/common';
import {formatCycleYears} from '../strings/format';
import {CATEGORY_LABELS} from '../strings/labels';
import {useActivities, useHasPulled, useIsFirstPullRunning, useManualSync} from '../sync';
import {ALL_CYCLES} from './useActivityFilters';

function AddButton() {
  const navigation = useNavigation();
  return <Button label={activityStrings.add} icon="plus" onPress={() => navigation.navigate('ActivityForm')} />;
}

function FirstSyncState() {
  const isFirstPullRunning = useIsFirstPullRunning();
  const runManualSync = useManualSync();
  const {title, message} = activityStrings.firstSync;
  return isFirstPullRunning ? (
    <SkeletonList rowCount={6} />
  ) : (
    <EmptyState icon="cloud-off-outline" tone="warning" title={title} message={message}>
      <AddButton />
      <Button label={commonStrings.retry} variant="tonal" onPress={runManualSync} />
    </EmptyState>
  );
}

function EmptyLogbookState() {
  const navigation = useNavigation();
  return (
    <EmptyState icon="notebook-plus-outline" {...activityStrings.empty}>
      <AddButton />
      <Button
        label={activityStrings.scan}
        icon="qrcode-scan"
        variant="tonal"
        onPress={() => navigation.navigate('Scan')}
      />
    </EmptyState>
  );
}

function NoMatchesState({list: {filters, searchText, updateFilters, clearFilters, countMatchesInAllCycles}}) {
  const isCompact = useIsShortWindow();
  const {emptyCycle, noResults, filters: filterStrings} = activityStrings;
  const {cycle, category, evidence, selection} = filters;
  const showAllCycles = () => updateFilters({cycleDate: ALL_CYCLES});

  if (!searchText.trim() && !category && !evidence && !selection) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="calendar-blank-outline"
        title={emptyCycle.title(cycle)}
        message={emptyCycle.message}>
        <AddButton />
        <Button label={emptyCycle.action} variant="tonal" onPress={showAllCycles} />
      </EmptyState>
    );
  }
  const filterLabels = [
    cycle && formatCycleYears(cycle),
    CATEGORY_LABELS[category],
    filterStrings.evidenceLabels[evidence],
    selection && (selection.label ?? filterStrings.selection),
  ].filter(Boolean);
  const otherMatchCount = countMatchesInAllCycles();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="magnify"
      title={noResults.title}
      message={noResults.message(searchText.trim(), filterLabels)}>
      {otherMatchCount > 0 && <Button label={noResults.otherCycles(otherMatchCount)} onPress={showAllCycles} />}
      <Button label={noResults.clear} variant="tonal" onPress={clearFilters} />
    </EmptyState>
  );
}

/** Says why the list has no rows. `list` is the result of `useActivityFilters`. */
export function ActivityListEmptyState({list}) {
  const hasPulled = useHasPulled();
  if (useActivities().length > 0) {
    return <NoMatchesState list={list} />;
  }
  return hasPulled ? <EmptyLogbookState /> : <FirstSyncState />;
}
