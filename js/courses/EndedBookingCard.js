import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, Card, IconTile, Text} from '../components';
import {bookingStrings} from '../strings/bookings';
import {useActivities} from '../sync';
import {sizes, spacing} from '../theme';
import {getBookingState} from './bookingState';
import {useLogCourse, useReportAbsence} from './useBookingActions';
import {useBookings} from './useBookings';
import {useCourseClock} from './useCourseClock';

function AttendancePrompt({booking}) {
  const {course} = booking;
  const logCourse = useLogCourse(course);
  const {reportBookingAbsence, isReporting} = useReportAbsence(booking);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="calendar-check-outline" tone={course.category} />
        <View style={styles.texts}>
          <Text role="heading" variant="rowTitle">
            {bookingStrings.prompt.title(course)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {bookingStrings.prompt.detail(course)}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button label={bookingStrings.logHours} variant="tonal" onPress={logCourse} />
        <Button
          label={bookingStrings.reportAbsence}
          variant="text"
          isBusy={isReporting}
          onPress={reportBookingAbsence}
          style={styles.textButton}
        />
      </ButtonRow>
    </Card>
  );
}

/** Prompts for the booked courses that have ended and are not logged, one at a time, oldest first. */
export function EndedBookingCard() {
  const {bookings} = useBookings({isVisible: useIsFocused()});
  const activities = useActivities();
  const now = useCourseClock(bookings.map(booking => booking.course));
  const booking = bookings.find(candidate => getBookingState(candidate, activities, now) === 'unlogged');
  return booking ? <AttendancePrompt key={booking.id} booking={booking} /> : null;
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  textButton: {minHeight: sizes.control},
});
