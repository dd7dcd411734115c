import {randomUUID} from 'node:crypto';
import {hasCourseStarted, isCourseOffered, matchesCourseFilters} from 'cpd-rules';
import {findRow} from '../memory/store.js';

function compareCourses(first, second) {
  return first.startsAt - second.startsAt || first.id.localeCompare(second.id);
}

function createCourseRepository(store) {
  const [providers, courses, bookings] = ['providers', 'courses', 'bookings'].map(name => store.getTable(name));
  const selectCourses = () =>
    [...courses.values()].map(course => ({
      ...course,
      provider: providers.get(course.providerId),
      bookedCount: [...bookings.values()].filter(row => row.courseId === course.id && row.status !== 'cancelled')
        .length,
    }));

  return {
    findCourse: async courseId => selectCourses().find(course => course.id === courseId),
    findCourses: async courseIds => selectCourses().filter(course => courseIds.includes(course.id)),
    listUpcomingCourses: async ({now, cursor, limit, ...filters}) =>
      selectCourses()
        .filter(course => isCourseOffered(course) && !hasCourseStarted(course, now))
        .filter(course => matchesCourseFilters(course, filters) && (!cursor || compareCourses(course, cursor) > 0))
        .sort(compareCourses)
        .slice(0, limit),
    // Transactions in memory run one at a time.
    lockCourse: async () => {},
    upsertProvider: async provider => providers.set(provider.id, provider),
    upsertCourse: async course => courses.set(course.id, course),
  };
}

function createBookingRepository(store) {
  const bookings = store.getTable('bookings');
  const putBooking = booking => bookings.set(booking.id, booking).get(booking.id);
  return {
    listBookings: async userId => [...bookings.values()].filter(row => row.userId === userId),
    findBooking: async (userId, bookingId) => findRow(bookings, row => row.userId === userId && row.id === bookingId),
    findBookingForCourse: async (userId, courseId) =>
      findRow(bookings, row => row.userId === userId && row.courseId === courseId),
    insertBooking: async booking => putBooking({id: randomUUID(), ...booking}),
    updateBooking: async (userId, bookingId, changes) => putBooking({...bookings.get(bookingId), ...changes}),
  };
}

function createScanRepository(store) {
  const scans = store.getTable('scans');
  const hasActivity = scan => findRow(store.getTable('activities'), activity => activity.id === scan.activityId);
  return {
    listScans: async (userId, courseId) =>
      [...scans.values()].filter(scan => scan.userId === userId && scan.courseId === courseId && hasActivity(scan)),
    insertScan: async scan => scans.set(scan.activityId, scan),
  };
}

export function createCourseRepositories(store) {
  return {
    courses: createCourseRepository(store),
    bookings: createBookingRepository(store),
    scans: createScanRepository(store),
  };
}
