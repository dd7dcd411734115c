import {useIsFocused, useNavigation} from '@react-navigation/native';
import {hasCourseEnded} from 'cpd-rules';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, Header, PullToRefresh, Screen, SectionHeader} from '../components';
import {bookingStrings} from '../strings/bookings';
import {courseStrings} from '../strings/courses';
import {useActivities} from '../sync';
import {sizes, spacing} from '../theme';
import {BookingButton} from './BookingButton';
import {getBookingState} from './bookingState';
import {CourseCard, CourseCardSkeletons} from './CourseCard';
import {LoadFailure, StaleResultsBanner} from './LoadFailure';
import {useBookings} from './useBookings';
import {useCourseClock} from './useCourseClock';

const STATES_WITH_BUTTON = ['upcoming', 'withdrawn', 'in_progress', 'unlogged'];

function BookingSection({title, bookings, now}) {
  const navigation = useNavigation();
  const activities = useActivities();
  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {bookings.map(booking => {
        const bookingState = getBookingState(booking, activities, now);
        return (
          <CourseCard
            key={booking.id}
            course={booking.course}
            bookingState={bookingState}
            onPress={() => navigation.navigate('CourseDetail', {courseId: booking.courseId})}>
            {STATES_WITH_BUTTON.includes(bookingState) && (
              <BookingButton booking={booking} bookingState={bookingState} style={styles.button} />
            )}
          </CourseCard>
        );
      })}
    </>
  );
}

function BookingList({bookings}) {
  const navigation = useNavigation();
  const now = useCourseClock(bookings.map(booking => booking.course));
  if (bookings.length === 0) {
    const {title, message, action} = bookingStrings.empty;
    return (
      <EmptyState icon="ticket-confirmation-outline" title={title} message={message}>
        <Button label={action} onPress={() => navigation.popTo('Tabs', {screen: 'Courses'})} />
      </EmptyState>
    );
  }
  const upcomingBookings = bookings.filter(booking => !hasCourseEnded(booking.course, now));
  const pastBookings = bookings.filter(booking => hasCourseEnded(booking.course, now)).reverse();
  return (
    <>
      <BookingSection title={bookingStrings.upcoming} bookings={upcomingBookings} now={now} />
      <BookingSection title={bookingStrings.past} bookings={pastBookings} now={now} />
    </>
  );
}

export function BookingsScreen() {
  const {bookings, updatedAt, failure, refetch} = useBookings({isVisible: useIsFocused()});
  const hasResult = updatedAt !== undefined;
  return (
    <Screen header={<Header title={courseStrings.myBookings} />} refreshControl={<PullToRefresh onRefresh={refetch} />}>
      {!hasResult && !failure && <CourseCardSkeletons />}
      {!hasResult && failure && <LoadFailure failure={failure} title={bookingStrings.failedTitle} onRetry={refetch} />}
      {hasResult && failure && <StaleResultsBanner failure={failure} updatedAt={updatedAt} onRetry={refetch} />}
      {hasResult && <BookingList bookings={bookings} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: sizes.touchTarget, margin: spacing.lg, marginTop: 0},
});
