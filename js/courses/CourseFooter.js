import {countSeatsLeft} from 'cpd-rules';
import {View} from 'react-native';
import {Button, Text} from '../components';
import {courseStrings} from '../strings/courses';
import {createStylesHook, radii, sizes, spacing} from '../theme';
import {BookingButton} from './BookingButton';
import {useBookCourse} from './useBookingActions';

/** A longer price is a phrase, such as "$450, or $390 for members", and is set smaller. */
const MAX_SHORT_PRICE_LENGTH = 12;

function Price({priceText}) {
  const styles = useStyles();
  const hasAmount = /\d/.test(priceText);
  return (
    <View style={styles.price}>
      {priceText ? (
        <Text variant={priceText.length > MAX_SHORT_PRICE_LENGTH ? 'figure' : 'section'} numberOfLines={3}>
          {priceText}
        </Text>
      ) : null}
      {hasAmount && (
        <Text variant="caption" color="textSecondary">
          {courseStrings.paidToProvider}
        </Text>
      )}
    </View>
  );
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

/** The price of `course`, beside Book or the next step for the user's `booking`. */
export function CourseFooter({course, booking, bookingState, hasStarted}) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Price priceText={course.priceText} />
      <View style={styles.action}>
        {booking ? (
          <BookingButton booking={booking} bookingState={bookingState} />
        ) : (
          <BookButton course={course} hasStarted={hasStarted} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.sm},
  price: {flexGrow: 1, maxWidth: '100%'},
  action: {flexGrow: 1, minWidth: '50%', maxWidth: '100%'},
  closedLabel: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: tones.neutral.container,
  },
}));
