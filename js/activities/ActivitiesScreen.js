import {useScrollToTop} from '@react-navigation/native';
import {sumHours} from 'cpd-rules';
import {useCallback, useEffect, useRef} from 'react';
import {FlatList, View} from 'react-native';
import {IconButton, PullToRefresh, Screen, SearchBar, TabHeader, Text, useSnackbarHeight} from '../components';
import {activityStrings} from '../strings/activities';
import {commonStrings} from '../strings/common';
import {useActivities, useHasPulled, useManualSync} from '../sync';
import {createStylesHook, spacing} from '../theme';
import {ActivityListEmptyState} from './ActivityListEmptyState';
import {ActivityListHeader} from './ActivityListHeader';
import {ActivityListItem} from './ActivityListItem';
import {useActivityFilters} from './useActivityFilters';

const ADD_BUTTON_SIZE = 58;
/** In screen heights. It bounds the rows that a keystroke can render, whatever the size of the logbook. */
const RENDERED_WINDOW_SIZE = 5;

export function ActivitiesScreen({navigation}) {
  const styles = useStyles();
  const snackbarHeight = useSnackbarHeight();
  const refreshActivities = useManualSync(activityStrings.refreshFailed);
  const hasPulled = useHasPulled();
  const hasActivities = useActivities().length > 0;
  const list = useActivityFilters();
  const {activities, filters, searchText} = list;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filters, searchText]);

  const openActivity = useCallback(activityId => navigation.navigate('ActivityDetail', {activityId}), [navigation]);

  const header = (
    <>
      <TabHeader title={commonStrings.tabs.Activities}>
        {hasPulled && hasActivities && (
          <Text variant="secondary" color="textSecondary" aria-live="polite">
            {activityStrings.summary(activities.length, sumHours(activities))}
          </Text>
        )}
      </TabHeader>
      {hasActivities && (
        <View style={styles.search}>
          <SearchBar
            value={searchText}
            placeholder={activityStrings.searchPlaceholder}
            onChangeText={list.setSearchText}
          />
        </View>
      )}
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        ref={listRef}
        testID="activity-list"
        data={activities}
        renderItem={({item, index}) => (
          <ActivityListItem
            activity={item}
            isFirst={index === 0}
            isLast={index === activities.length - 1}
            onOpen={openActivity}
          />
        )}
        windowSize={RENDERED_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ActivityListHeader filters={filters} onChangeFilters={list.updateFilters} />}
        ListEmptyComponent={<ActivityListEmptyState list={list} />}
        refreshControl={<PullToRefresh onRefresh={refreshActivities} />}
        contentContainerStyle={styles.list}
      />
      {/* It would cover the buttons of an empty state. */}
      {activities.length > 0 && (
        <IconButton
          icon="plus"
          label={activityStrings.add}
          color="onPrimary"
          containerColor="primary"
          onPress={() => navigation.navigate('ActivityForm')}
          style={[styles.addButton, snackbarHeight > 0 && {marginBottom: snackbarHeight + spacing.lg}]}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  search: {paddingHorizontal: spacing.lg, paddingBottom: 6},
  list: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_SIZE + spacing.xxl},
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    boxShadow: `0 4px 12px -4px ${colors.scrim}`,
  },
}));
