import {useNavigation} from '@react-navigation/native';
import {hasCourseStarted} from 'cpd-rules';
import {Button} from '../components';
import {bookingStrings} from '../strings/bookings';
import {useActivities} from '../sync';
import {findCourseActivity} from './bookingState';
import {useCancelBooking, useLogCourse} from './useBookingActions';
import {useCourseClock} from './useCourseClock';

/** The next step for a booking in `bookingState`. */
export function BookingButton({booking, bookingState, style}) {
  const navigation = useNavigation();
  const activities = useActivities();
  const now = useCourseClock([booking.course]);
  const {confirmCancellation, isCancelling} = useCancelBooking(booking);
  const logCourse = useLogCourse(booking.course);

  function getButtonProps() {
    if (booking.status === 'booked' && !hasCourseStarted(booking.course, now)) {
      return {label: bookingStrings.cancel, isBusy: isCancelling, onPress: confirmCancellation};
    }
    if (bookingState === 'in_progress') {
      return {
        label: bookingStrings.scanCode,
        icon: 'qrcode-scan',
        variant: 'filled',
        onPress: () => navigation.navigate('Scan'),
      };
    }
    if (bookingState === 'logged') {
      const activityId = findCourseActivity(activities, booking.course).id;
      return {label: bookingStrings.viewActivity, onPress: () => navigation.navigate('ActivityDetail', {activityId})};
    }
    return {
      label: bookingStrings.logHours,
      variant: bookingState === 'unlogged' ? 'filled' : 'tonal',
      onPress: logCourse,
    };
  }

  return <Button variant="tonal" style={style} {...getButtonProps()} />;
}
