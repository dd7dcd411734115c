import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createActivitySearch} from '../activities/activityFilters';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  SearchBar,
  SectionHeader,
  Text,
  useDiscardGuard,
} from '../components';
import {commonStrings} from '../strings/common';
import {cvStrings} from '../strings/cv';
import {useActivities} from '../sync';
import {sizes, spacing} from '../theme';
import {NothingToListState} from './ActivitySection';
import {groupByYear, isEligibleForCv} from './cvActivities';
import {CvActivityRow} from './CvActivityRow';
import {useSelectionDraft} from './useSelectionDraft';

const strings = cvStrings.activities;
/** In screen heights. It bounds the rows that a tap or a keystroke can render. */
const RENDERED_WINDOW_SIZE = 5;

/** Flattens the years into the list's items: `{key, year}` for a heading, then `{key, activity, isFirst, isLast}`. */
function listItems(activities) {
  return groupByYear(activities).flatMap(({year, activities: yearActivities}) => [
    {key: String(year), year},
    ...yearActivities.map((activity, index) => ({
      key: activity.id,
      activity,
      isFirst: index === 0,
      isLast: index === yearActivities.length - 1,
    })),
  ]);
}

/** "Select all" applies to the activities that match the search. */
function SelectionBar({draft, matchingActivities}) {
  const matchingIds = matchingActivities.filter(isEligibleForCv).map(({id}) => id);
  const isAllSelected = matchingIds.every(draft.isSelected);
  return (
    <View style={styles.selectionBar}>
      <Text variant="secondary" color="textSecondary" aria-live="polite" style={styles.count}>
        {strings.chosenCount(draft.selectedCount, draft.eligibleCount)}
      </Text>
      {matchingIds.length > 0 && (
        <Button
          variant="text"
          label={isAllSelected ? strings.clearAll : strings.selectAll}
          onPress={() => draft.setSelected(matchingIds, !isAllSelected)}
        />
      )}
    </View>
  );
}

export function CvActivitiesScreen({navigation}) {
  const activities = useActivities();
  const draft = useSelectionDraft();
  const allowClose = useDiscardGuard(draft.hasChanges);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [searchActivities] = useState(createActivitySearch);
  const matchingActivities = useMemo(
    () => searchActivities(activities, searchText),
    [searchActivities, activities, searchText],
  );
  const items = useMemo(() => listItems(matchingActivities), [matchingActivities]);
  const openActivity = useCallback(activityId => navigation.navigate('ActivityDetail', {activityId}), [navigation]);

  function closeScreen() {
    allowClose();
    navigation.popTo('CvEditor');
  }

  const renderItem = ({item: {key, year, ...rowProps}}) =>
    year ? (
      <View style={styles.yearHeading}>
        <SectionHeader title={key} />
      </View>
    ) : (
      <CvActivityRow
        {...rowProps}
        isSelected={draft.isSelected(key)}
        onSelect={draft.setSelected}
        onOpen={openActivity}
      />
    );

  const noResultsState = (
    <EmptyState icon="magnify" title={strings.noResultsTitle} message={strings.noResultsMessage(searchText.trim())}>
      <Button variant="tonal" label={commonStrings.clearSearch} onPress={() => setSearchText('')} />
    </EmptyState>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <Header title={strings.choose} />
          <View style={styles.search}>
            <SearchBar value={searchText} placeholder={strings.searchPlaceholder} onChangeText={setSearchText} />
            {draft.eligibleCount > 0 && <SelectionBar draft={draft} matchingActivities={matchingActivities} />}
          </View>
        </>
      }
      footer={
        <>
          {hasSaveFailed && <Banner tone="error" message={commonStrings.storageFailed} />}
          <Button
            label={commonStrings.save}
            onPress={() => draft.saveDraft().then(closeScreen, () => setHasSaveFailed(true))}
          />
        </>
      }>
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={RENDERED_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          matchingActivities.every(isEligibleForCv) ? null : <Banner message={strings.rule} style={styles.rule} />
        }
        ListEmptyComponent={activities.length === 0 ? <NothingToListState /> : noResultsState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg},
  selectionBar: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md},
  count: {flex: 1, paddingLeft: spacing.xs},
  list: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  rule: {marginTop: spacing.sm},
  yearHeading: {paddingVertical: spacing.sm},
});
