import {countSeatsLeft, getYear} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {Badge, BadgeRow, Card, Icon, Skeleton, Text, Touchable} from '../components';
import {useToday} from '../services/useToday';
import {bookingStrings} from '../strings/bookings';
import {commonStrings} from '../strings/common';
import {courseStrings} from '../strings/courses';
import {radii, spacing, useTheme} from '../theme';
import {getDisplaySchedule} from './courseSchedule';

const FEW_SEATS_COUNT = 5;
const DATE_TILE_WIDTH = 52;
const DATE_TILE_HEIGHT = 58;
const SKELETON_CARD_COUNT = 4;
const BOOKING_TONES = {
  upcoming: 'success',
  in_progress: 'verified',
  logged: 'success',
  withdrawn: 'error',
  unlogged: 'warning',
};

export function BookingBadge({bookingState}) {
  return <Badge label={bookingStrings.states[bookingState]} tone={BOOKING_TONES[bookingState]} />;
}

export function HoursBadge({course}) {
  return <Badge label={courseStrings.formatCategoryHours(course)} tone={course.category} />;
}

function SeatsBadge({course}) {
  const seatCount = countSeatsLeft(course);
  if (seatCount === 0) {
    return <Badge label={courseStrings.fullyBooked} />;
  }
  return seatCount <= FEW_SEATS_COUNT ? <Badge label={courseStrings.seatsLeft(seatCount)} tone="warning" /> : null;
}

function DateTile({course}) {
  const {tones} = useTheme();
  const {startDate} = getDisplaySchedule(course);
  return (
    <View style={[styles.dateTile, {backgroundColor: tones[course.category].container}]}>
      <Text variant="headline" tone={course.category}>
        {courseStrings.formatDay(startDate)}
      </Text>
      <Text variant="chip" tone={course.category} style={styles.month}>
        {courseStrings.formatMonth(startDate)}
      </Text>
    </View>
  );
}

function Fact({icon, text}) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="textSecondary" style={styles.factIcon} />
      <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.filling}>
        {text}
      </Text>
    </View>
  );
}

/** A course in a list. `bookingState` is that of the user's booking, if any; `children` follow the pressable part. */
export function CourseCard({course, bookingState, onPress, children}) {
  const today = useToday();
  const schedule = getDisplaySchedule(course);
  // The tile shows neither a year nor an end date.
  const needsFullDates = schedule.startDate !== schedule.endDate || getYear(schedule.startDate) !== getYear(today);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <View style={styles.summary}>
          <DateTile course={course} />
          <View style={styles.filling}>
            <Text variant="rowTitle" numberOfLines={3}>
              {course.title}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {course.provider.name}
            </Text>
            {course.mode === 'online' ? (
              <Fact icon="monitor-account" text={courseStrings.formatOnlineStart(schedule)} />
            ) : (
              <Fact icon="map-marker-outline" text={course.venueText || courseStrings.venueUnknown} />
            )}
            {needsFullDates && <Fact icon="calendar-blank-outline" text={courseStrings.formatDates(schedule)} />}
          </View>
        </View>
        <View style={styles.footer}>
          <BadgeRow style={styles.badges}>
            <HoursBadge course={course} />
            {bookingState ? <BookingBadge bookingState={bookingState} /> : <SeatsBadge course={course} />}
          </BadgeRow>
          <Text variant="figure" numberOfLines={2} style={styles.price}>
            {course.priceText}
          </Text>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

export function CourseCardSkeletons() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.stack}>
      {Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.summary}>
            <Skeleton width={DATE_TILE_WIDTH} height={DATE_TILE_HEIGHT} radius={radii.field} />
            <View style={[styles.filling, styles.skeletonLines]}>
              <Skeleton width="85%" height={16} />
              <Skeleton width="60%" height={12} />
              <Skeleton width="45%" height={12} />
            </View>
          </View>
          <Skeleton width={88} height={24} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: {flex: 1},
  stack: {gap: spacing.md},
  card: {padding: 0},
  content: {gap: spacing.md, padding: spacing.lg},
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  dateTile: {
    minWidth: DATE_TILE_WIDTH,
    minHeight: DATE_TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  month: {marginTop: -2},
  fact: {flexDirection: 'row', gap: spacing.xs},
  factIcon: {marginTop: 2},
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  badges: {flexShrink: 1},
  price: {flexShrink: 1, marginLeft: 'auto', textAlign: 'right'},
  skeletonLines: {gap: spacing.sm},
});
