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
  [{offsetHours: UPCOMING, status: 'attended', loggedHours: 7}, 'logged'],
  [{offsetHours: RUNNING}, 'in_progress'],
  [{offsetHours: RUNNING, loggedHours: 3.5}, 'in_progress'],
  [{offsetHours: RUNNING, loggedHours: 7}, 'logged'],
  [{offsetHours: RUNNING, published: false}, 'withdrawn'],
  [{offsetHours: RUNNING, published: false, loggedHours: 3.5}, 'logged'],
  [{offsetHours: ENDED}, 'unlogged'],
  [{offsetHours: ENDED, published: false}, 'unlogged'],
  [{offsetHours: ENDED, loggedHours: 3.5}, 'logged'],
  [{offsetHours: ENDED, status: 'attended'}, 'attended'],
  [{offsetHours: ENDED, reportedAbsent: true}, 'absent'],
])(
  'a booking of a 7-hour course with %j is %s',
  ({offsetHours, published = true, loggedHours, ...fields}, expectedState) => {
    const booking = buildBooking({course: buildCourse({offsetHours, published}), ...fields});
    const activities = loggedHours ? [buildActivity({courseId: booking.courseId, hours: loggedHours})] : [];
    expect(getBookingState(booking, activities, Date.now())).toBe(expectedState);
  },
);
