import {buildActivity} from '../../test/builders';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {getBookingState} from './bookingState';

const [UPCOMING, RUNNING, ENDED] = [
  [1, 2],
  [-1, 1],
  [-2, -1],
];

test.each([
  [{offsetHours: UPCOMING}, 'upcoming'],
  [{offsetHours: UPCOMING, published: false}, 'withdrawn'],
  [{offsetHours: UPCOMING, status: 'attended', isLogged: true}, 'logged'],
  [{offsetHours: RUNNING}, 'in_progress'],
  [{offsetHours: ENDED}, 'unlogged'],
  [{offsetHours: ENDED, published: false}, 'unlogged'],
  [{offsetHours: ENDED, isLogged: true}, 'logged'],
  [{offsetHours: ENDED, status: 'attended'}, 'attended'],
  [{offsetHours: ENDED, reportedAbsent: true}, 'absent'],
])('a booking with %j is %s', ({offsetHours, published = true, isLogged, ...fields}, expectedState) => {
  const booking = buildBooking({course: buildCourse({offsetHours, published}), ...fields});
  const activities = isLogged ? [buildActivity({courseId: booking.courseId})] : [];
  expect(getBookingState(booking, activities, Date.now())).toBe(expectedState);
});
