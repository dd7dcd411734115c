import {courseStrings} from './courses';
import {formatDate} from './format';

export const bookingStrings = {
  upcoming: 'Upcoming',
  past: 'Past',
  states: {
    upcoming: 'Booked',
    withdrawn: courseStrings.withdrawn.title,
    in_progress: 'On now',
    logged: 'Logged',
    attended: 'Attended',
    absent: 'Didn’t attend',
    unlogged: 'Not logged',
  },
  booked: 'You’re booked.',
  cancel: 'Cancel booking',
  cancelled: 'Booking cancelled.',
  getCancelDialog: course => ({
    title: 'Cancel this booking?',
    message: `You’ll give up your seat at “${course.title}”. Any refund is up to ${course.provider.name}.`,
    confirmLabel: 'Cancel booking',
    cancelLabel: 'Keep booking',
  }),
  scanCode: 'Scan code',
  logHours: 'Log hours',
  viewActivity: 'View activity',
  reportAbsence: 'I didn’t attend',
  absenceReported: 'Got it. We won’t ask about that course again.',
  prompt: {
    title: course => `Did you attend “${course.title}”?`,
    detail: course => `${formatDate(course.endDate)} · ${courseStrings.formatCategoryHours(course)}`,
  },
  errors: {
    full: 'Sorry, the last seat has just been taken.',
    course_started: 'This course has already started.',
    course_not_ended: 'This course hasn’t finished yet.',
    booking_attended: 'Your attendance is already recorded, so this booking can’t be cancelled.',
    not_found: 'This course is no longer offered.',
  },
  empty: {
    title: 'No bookings yet',
    message: 'Courses that you book will appear here, ready to log when they finish.',
    action: 'Browse courses',
  },
  failedTitle: 'Couldn’t load your bookings',
};
