import {countSeatsLeft, hasCourseEnded, hasCourseStarted} from 'cpd-rules';
import {addLocalSchedule, getOfferedCourse} from '../courses/courseService.js';
import {ApiError, createNotFoundError} from '../http/ApiError.js';
import {runUserTransaction} from '../users/userTransaction.js';

function rejectStartedCourse(course, now) {
  if (hasCourseStarted(course, now)) {
    throw new ApiError(409, 'course_started', {message: `the course started at ${course.startsAt.toISOString()}`});
  }
}

async function addCourse(repositories, booking) {
  return {...booking, course: addLocalSchedule(await repositories.courses.findCourse(booking.courseId))};
}

async function getBooking(repositories, userId, bookingId) {
  const booking = await repositories.bookings.findBooking(userId, bookingId);
  if (!booking) {
    throw createNotFoundError();
  }
  return addCourse(repositories, booking);
}

/** Lists the user's bookings of every status, ordered by the start of their courses. */
export async function listBookings({repositories}, userId) {
  const bookings = await repositories.bookings.listBookings(userId);
  const courses = await repositories.courses.findCourses(bookings.map(booking => booking.courseId));
  const coursesById = new Map(courses.map(course => [course.id, addLocalSchedule(course)]));
  return bookings
    .map(booking => ({...booking, course: coursesById.get(booking.courseId)}))
    .sort((first, second) => first.course.startsAt - second.course.startsAt);
}

/** Idempotent: a user who already holds a seat gets that booking, also when the course is now full or has started. */
export function bookCourse(dependencies, userId, courseId) {
  return runUserTransaction(dependencies, userId, async ({repositories, clock}) => {
    const previousBooking = await repositories.bookings.findBookingForCourse(userId, courseId);
    if (previousBooking && previousBooking.status !== 'cancelled') {
      return addCourse(repositories, previousBooking);
    }

    await repositories.courses.lockCourse(courseId);
    const course = await getOfferedCourse({repositories}, courseId);
    rejectStartedCourse(course, clock.now());
    if (countSeatsLeft(course) === 0) {
      throw new ApiError(409, 'full', {message: `all ${course.capacity} seats are booked`});
    }

    const fields = {status: 'booked', reportedAbsent: false, createdAt: clock.now()};
    const booking = previousBooking
      ? await repositories.bookings.updateBooking(userId, previousBooking.id, fields)
      : await repositories.bookings.insertBooking({userId, courseId, ...fields});
    return {...booking, course: {...course, bookedCount: course.bookedCount + 1}};
  });
}

/** Idempotent: cancelling a cancelled booking changes nothing. */
export function cancelBooking(dependencies, userId, bookingId) {
  return runUserTransaction(dependencies, userId, async ({repositories, clock}) => {
    const booking = await getBooking(repositories, userId, bookingId);
    if (booking.status === 'cancelled') {
      return;
    }
    rejectStartedCourse(booking.course, clock.now());
    if (booking.status === 'attended') {
      throw new ApiError(409, 'booking_attended', {message: 'a booking with status attended cannot be cancelled'});
    }
    await repositories.bookings.updateBooking(userId, bookingId, {status: 'cancelled'});
  });
}

export function reportAbsence(dependencies, userId, bookingId) {
  return runUserTransaction(dependencies, userId, async ({repositories, clock}) => {
    const {course, status} = await getBooking(repositories, userId, bookingId);
    if (!hasCourseEnded(course, clock.now())) {
      throw new ApiError(409, 'course_not_ended', {message: `the course ends at ${course.endsAt.toISOString()}`});
    }
    if (status === 'booked') {
      await repositories.bookings.updateBooking(userId, bookingId, {reportedAbsent: true});
    }
  });
}

/** Call it in a transaction that has locked the user. A cancelled booking stays cancelled, since it holds no seat. */
export async function markBookingAttended(repositories, userId, courseId) {
  const booking = await repositories.bookings.findBookingForCourse(userId, courseId);
  if (booking?.status === 'booked') {
    await repositories.bookings.updateBooking(userId, booking.id, {status: 'attended', reportedAbsent: false});
  }
}
