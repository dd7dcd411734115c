import {countSeatsLeft, hasCourseStarted} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {BadgeRow, Banner, Header, ListCard, ListRow, PullToRefresh, Screen, Text, TextCard} from '../components';
import {useToday} from '../services/useToday';
import {courseStrings} from '../strings/courses';
import {useActivities, useHasPulled, useUser} from '../sync';
import {spacing} from '../theme';
import {findCourseActivity, getBookingState} from './bookingState';
import {BookingBadge, HoursBadge} from './CourseCard';
import {CourseFooter} from './CourseFooter';
import {getDisplaySchedule} from './courseSchedule';
import {describeHoursProjection} from './hoursProjection';
import {MissingCourseScreen} from './MissingCourseScreen';
import {useBookings} from './useBookings';
import {useCourseClock} from './useCourseClock';
import {useCourse} from './useCourses';

function CourseHero({course, bookingState}) {
  return (
    <View style={styles.hero}>
      <BadgeRow>
        <HoursBadge course={course} />
        {bookingState && <BookingBadge bookingState={bookingState} />}
      </BadgeRow>
      <Text role="heading" variant="title" color="heroText">
        {course.title}
      </Text>
      <Text color="heroTextSecondary">{course.provider.name}</Text>
    </View>
  );
}

function SeatsRow({course}) {
  const seatCount = countSeatsLeft(course);
  return seatCount === 0 ? (
    <ListRow icon="seat-outline" title={courseStrings.noSeats} subtitle={courseStrings.noSeatsDetail} />
  ) : (
    <ListRow
      icon="seat-outline"
      title={courseStrings.seatsLeft(seatCount)}
      subtitle={courseStrings.capacity(course.capacity)}
    />
  );
}

function CourseFacts({course, hasStarted}) {
  const schedule = getDisplaySchedule(course);
  return (
    <ListCard>
      <ListRow
        icon="calendar-blank-outline"
        title={courseStrings.formatDates(schedule)}
        subtitle={courseStrings.formatTimes(schedule)}
      />
      {course.mode === 'online' ? (
        <ListRow icon="monitor-account" title={courseStrings.modes.online} subtitle={courseStrings.onlineDetail} />
      ) : (
        <ListRow
          icon="map-marker-outline"
          title={course.venueText || courseStrings.venueUnknown}
          subtitle={courseStrings.modes.in_person}
        />
      )}
      {!hasStarted && <SeatsRow course={course} />}
    </ListCard>
  );
}

function HoursProjection({course}) {
  const activities = useActivities();
  const user = useUser();
  const today = useToday();
  const hasPulled = useHasPulled();
  if (!hasPulled || findCourseActivity(activities, course)) {
    return null;
  }
  return <Banner icon="trending-up" message={describeHoursProjection({course, activities, user, today})} />;
}

export function CourseDetailScreen({route}) {
  const {courseId} = route.params;
  const activities = useActivities();
  const {course: offeredCourse, isNotFound, failure, refetch} = useCourse(courseId);
  const booking = useBookings().bookings.find(candidate => candidate.courseId === courseId);
  // The holder of a booking still sees a course that has been withdrawn.
  const course = (isNotFound ? undefined : offeredCourse) ?? booking?.course;
  const now = useCourseClock(course ? [course] : []);

  if (!course) {
    return <MissingCourseScreen isNotFound={isNotFound} failure={failure} onRetry={refetch} />;
  }

  const hasStarted = hasCourseStarted(course, now);
  const bookingState = booking && getBookingState(booking, activities, now);
  return (
    <Screen
      header={<Header color="heroText" />}
      hero={<CourseHero course={course} bookingState={bookingState} />}
      refreshControl={<PullToRefresh isOnHero onRefresh={refetch} />}
      footer={<CourseFooter course={course} booking={booking} bookingState={bookingState} hasStarted={hasStarted} />}>
      {bookingState === 'withdrawn' && <Banner tone="warning" message={courseStrings.withdrawn.message} />}
      {failure && !isNotFound && !hasStarted && (
        <Banner tone="warning" icon="cloud-off-outline" message={courseStrings.seatsOutOfDate} />
      )}
      <CourseFacts course={course} hasStarted={hasStarted} />
      <TextCard title={courseStrings.about} text={course.description} />
      {!hasStarted && bookingState !== 'withdrawn' && <HoursProjection course={course} />}
      <ListCard>
        <ListRow
          icon="domain"
          title={course.provider.name}
          subtitle={courseStrings.providerReference(course.provider.accreditationRef)}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {courseStrings.paymentNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {gap: 6},
  note: {paddingHorizontal: spacing.xs},
});
