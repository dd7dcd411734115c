import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {getCourseActivityFields, getLocalDate} from 'cpd-rules';
import {cancelBooking, createBooking, reportAbsence} from '../api/bookings';
import {useConfirm, useSnackbar} from '../components';
import {useCourseReminderPrompt} from '../reminders/useCourseReminderPrompt';
import {bookingStrings} from '../strings/bookings';
import {getRequestErrorMessage} from '../strings/common';
import {useApiClient} from '../sync';
import {queryKeys} from './queries';
import {useBookings} from './useBookings';

/** `sendChange(client)` resolves to the changed booking, which replaces its cached version at once. */
function useBookingMutation(sendChange, onSuccess) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const {bookings} = useBookings();
  return useMutation({
    networkMode: 'always',
    mutationFn: () => sendChange(client),
    onSuccess: async changedBooking => {
      await queryClient.cancelQueries({queryKey: queryKeys.bookings});
      const newBookings = [...bookings.filter(booking => booking.id !== changedBooking.id), changedBooking];
      newBookings.sort((first, second) => first.course.startsAt.localeCompare(second.course.startsAt));
      queryClient.setQueryData(queryKeys.bookings, newBookings);
      onSuccess();
    },
    onError: error => showSnackbar(bookingStrings.errors[error.code] ?? getRequestErrorMessage(error)),
    // Also after an error: the seats have changed, or the change was stored and only its response was lost.
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: queryKeys.bookings});
      queryClient.invalidateQueries({queryKey: queryKeys.courses});
    },
  });
}

export function useBookCourse(course) {
  const promptForCourseReminder = useCourseReminderPrompt();
  const showSnackbar = useSnackbar();
  const {mutate, isPending} = useBookingMutation(
    client => createBooking(client, course.id),
    () => {
      showSnackbar(bookingStrings.booked);
      promptForCourseReminder();
    },
  );
  return {bookCourse: mutate, isBooking: isPending};
}

export function useCancelBooking(booking) {
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const {mutate, isPending} = useBookingMutation(
    client => cancelBooking(client, booking.id).then(() => ({...booking, status: 'cancelled'})),
    () => showSnackbar(bookingStrings.cancelled),
  );

  async function confirmCancellation() {
    if (await confirmAction({...bookingStrings.getCancelDialog(booking.course), isDestructive: true})) {
      mutate();
    }
  }

  return {confirmCancellation, isCancelling: isPending};
}

export function useReportAbsence(booking) {
  const showSnackbar = useSnackbar();
  const {mutate, isPending} = useBookingMutation(
    client => reportAbsence(client, booking.id).then(() => ({...booking, reportedAbsent: true})),
    () => showSnackbar(bookingStrings.absenceReported),
  );
  return {reportBookingAbsence: mutate, isReporting: isPending};
}

/** Returns a function that opens the activity form, filled in from `course`. */
export function useLogCourse(course) {
  const navigation = useNavigation();
  return function logCourse() {
    // West of the provider, the course's date can still be tomorrow, which the form refuses.
    const today = getLocalDate(new Date());
    const [startDate, endDate] = [course.startDate, course.endDate].map(date => (date < today ? date : today));
    navigation.navigate('ActivityForm', {initialValues: {...getCourseActivityFields(course), startDate, endDate}});
  };
}
