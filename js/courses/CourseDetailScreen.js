import {countSeatsLeft, hasCourseStarted} from 'cpd-rules';
import {View} from 'react-native';
import {
  BadgeRow,
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  PullToRefresh,
  Screen,
  SkeletonList,
  Text,
} from '../components';
import {useToday} from '../services/useToday';
import {commonStrings} from '../strings/common';
import {courseStrings} from '../strings/courses';
import {useActivities, useSyncStatus, useUser} from '../sync';
import {createStylesHook, radii, sizes, spacing} from '../theme';
import {BookingButton} from './BookingButton';
import {findCourseActivity, getBookingState} from './bookingState';
import {BookingBadge, HoursBadge} from './CourseCard';
import {getDisplaySchedule} from './courseSchedule';
import {describeHoursProjection} from './hoursProjection';
import {LoadFailure} from './LoadFailure';
import {useBookCourse} from './useBookingActions';
import {useBookings} from './useBookings';
import {useCourseClock} from './useCourseClock';
import {useCourse} from './useCourses';

function CourseHero({course, bookingState}) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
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
  const {hasPulled} = useSyncStatus();
  if (!hasPulled || findCourseActivity(activities, course)) {
    return null;
  }
  return <Banner icon="trending-up" message={describeHoursProjection({course, activities, user, today})} />;
}

function BookButton({course, hasStarted}) {
  const styles = useStyles();
  const {bookCourse, isBooking} = useBookCourse(course);
  if (hasStarted || countSeatsLeft(course) === 0) {
    return (
      <View accessible aria-live="polite" style={styles.closedLabel}>
        <Text variant="rowTitle" isCentered>
          {hasStarted ? courseStrings.bookingsClosed : courseStrings.fullyBooked}
        </Text>
      </View>
    );
  }
  return <Button label={courseStrings.book} isBusy={isBooking} onPress={bookCourse} />;
}

function CourseFooter({course, children}) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.price}>
        {course.priceText ? (
          <Text variant={course.priceText.length > 12 ? 'figure' : 'section'} numberOfLines={3}>
            {course.priceText}
          </Text>
        ) : null}
        {/\d/.test(course.priceText) && (
          <Text variant="caption" color="textSecondary">
            {courseStrings.paidToProvider}
          </Text>
        )}
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

function MissingCourse({isNotFound, failure, onRetry, onBack}) {
  if (isNotFound) {
    return (
      <EmptyState icon="calendar-remove-outline" tone="warning" {...courseStrings.withdrawn}>
        <Button label={commonStrings.back} variant="tonal" onPress={onBack} />
      </EmptyState>
    );
  }
  return failure ? (
    <LoadFailure failure={failure} title={courseStrings.detailFailedTitle} onRetry={onRetry} />
  ) : (
    <SkeletonList rowCount={3} />
  );
}

export function CourseDetailScreen({navigation, route}) {
  const {courseId} = route.params;
  const styles = useStyles();
  const activities = useActivities();
  const {course: offeredCourse, isNotFound, failure, refetch} = useCourse(courseId);
  const booking = useBookings().bookings.find(candidate => candidate.courseId === courseId);
  // The holder of a booking still sees a course that has been withdrawn.
  const course = (isNotFound ? undefined : offeredCourse) ?? booking?.course;
  const now = useCourseClock(course ? [course] : []);

  if (!course) {
    return (
      <Screen header={<Header />}>
        <MissingCourse isNotFound={isNotFound} failure={failure} onRetry={refetch} onBack={navigation.goBack} />
      </Screen>
    );
  }

  const hasStarted = hasCourseStarted(course, now);
  const bookingState = booking && getBookingState(booking, activities, now);
  return (
    <Screen
      header={<Header color="heroText" />}
      hero={<CourseHero course={course} bookingState={bookingState} />}
      refreshControl={<PullToRefresh isOnHero onRefresh={refetch} />}
      footer={
        <CourseFooter course={course}>
          {booking ? (
            <BookingButton booking={booking} bookingState={bookingState} />
          ) : (
            <BookButton course={course} hasStarted={hasStarted} />
          )}
        </CourseFooter>
      }>
      {bookingState === 'withdrawn' && <Banner tone="warning" message={courseStrings.withdrawn.message} />}
      {failure && !isNotFound && !hasStarted && (
        <Banner tone="warning" icon="cloud-off-outline" message={courseStrings.seatsOutOfDate} />
      )}
      <CourseFacts course={course} hasStarted={hasStarted} />
      {course.description ? (
        <Card style={styles.stack}>
          <Text role="heading" variant="rowTitle">
            {courseStrings.about}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {course.description}
          </Text>
        </Card>
      ) : null}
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

const useStyles = createStylesHook(({tones}) => ({
  stack: {gap: 6},
  note: {paddingHorizontal: spacing.xs},
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.sm},
  price: {flexGrow: 1, flexBasis: 120},
  action: {flexGrow: 1, minWidth: '50%', maxWidth: '100%'},
  closedLabel: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: tones.neutral.container,
  },
}));
