import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {COURSE_SEARCH_LENGTH} from 'cpd-rules';
import {useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button, Chip, EmptyState, PullToRefresh, Screen, SearchBar, TabHeader} from '../components';
import {commonStrings} from '../strings/common';
import {courseStrings} from '../strings/courses';
import {spacing} from '../theme';
import {CourseCard, CourseCardSkeletons} from './CourseCard';
import {CourseFilters} from './CourseFilters';
import {LoadFailure, StaleResultsBanner} from './LoadFailure';
import {useBookings} from './useBookings';
import {useCourses} from './useCourses';

const SEARCH_DEBOUNCE_MS = 250;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

function EmptyCourseList({result, filters, onClearFilters}) {
  const {failure, updatedAt, isFetched, refetch} = result;
  const {empty, noResults} = courseStrings;
  if (failure && updatedAt === undefined) {
    return <LoadFailure failure={failure} title={courseStrings.listFailedTitle} onRetry={refetch} />;
  }
  if (!failure && !isFetched) {
    return <CourseCardSkeletons />;
  }
  if (Object.values(filters).some(Boolean)) {
    return (
      <EmptyState icon="magnify" title={noResults.title} message={noResults.message(filters)}>
        <Button label={noResults.action} variant="tonal" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="school-outline" title={empty.title} message={empty.message}>
      <Button label={empty.action} variant="tonal" isBusy={result.isFetching} onPress={refetch} />
    </EmptyState>
  );
}

export function CoursesScreen({navigation}) {
  const [chipFilters, setChipFilters] = useState({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filters = {...chipFilters, search: search || undefined};
  const result = useCourses(filters);
  const {courses, failure, updatedAt, hasNextPage, isFetching} = result;
  const {bookings, refetch: refetchBookings} = useBookings({isVisible: useIsFocused()});
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function clearFilters() {
    setChipFilters({});
    setSearchText('');
  }

  function handleEndReached() {
    if (hasNextPage && !isFetching && !failure) {
      result.fetchNextPage();
    }
  }

  const renderCourse = ({item: course}) => (
    <CourseCard
      course={course}
      bookingState={bookings.some(booking => booking.courseId === course.id) ? 'upcoming' : undefined}
      onPress={() => navigation.navigate('CourseDetail', {courseId: course.id})}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={commonStrings.tabs.Courses}>
          <Chip
            label={courseStrings.myBookings}
            icon="ticket-confirmation-outline"
            onPress={() => navigation.navigate('Bookings')}
          />
        </TabHeader>
      }>
      <FlatList
        ref={listRef}
        data={courses}
        renderItem={renderCourse}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={handleEndReached}
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh onRefresh={() => Promise.all([result.refetch(), refetchBookings()])} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {failure && updatedAt !== undefined && (
              <StaleResultsBanner failure={failure} updatedAt={updatedAt} onRetry={result.refetch} />
            )}
            <SearchBar
              value={searchText}
              placeholder={courseStrings.searchPlaceholder}
              onChangeText={text => setSearchText(text.slice(0, COURSE_SEARCH_LENGTH))}
            />
            <CourseFilters filters={chipFilters} onChange={setChipFilters} />
          </View>
        }
        ListEmptyComponent={<EmptyCourseList result={result} filters={filters} onClearFilters={clearFilters} />}
        ListFooterComponent={
          hasNextPage ? (
            <Button label={courseStrings.showMore} variant="text" isBusy={isFetching} onPress={result.fetchNextPage} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  listHeader: {gap: spacing.md},
});
