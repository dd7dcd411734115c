import {screen} from '@testing-library/react-native';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {openCoursesTab, pressCoursesTab} from '../../test/courseScreens';
import {replyError, waitForever} from '../../test/fakeApi';
import {pressButton} from '../../test/userActions';

// The course list updates itself on timers, which then run only when a test advances them.
jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+11:00')});

async function openBookings(options) {
  const app = await openCoursesTab(options);
  await pressButton('My bookings');
  return app;
}

async function cancelBooking(answer) {
  await pressButton('Cancel booking');
  await pressButton(answer);
}

test('lists upcoming bookings soonest first, then past ones latest first', async () => {
  const bookings = [-96, -48, 48, 96].map(hours =>
    buildBooking({course: buildCourse({title: `Course ${hours}`, offsetHours: [hours, hours + 1]})}),
  );
  await openBookings({bookings});
  const texts = screen.getAllByText(/^(Upcoming|Past|Course -?\d+)$/).map(element => element.props.children);
  expect(texts).toEqual(['Upcoming', 'Course 48', 'Course 96', 'Past', 'Course -48', 'Course -96']);
});

test('a confirmed cancellation removes the booking', async () => {
  const bookings = [buildBooking()];
  const cancel = () => {
    bookings[0].status = 'cancelled';
  };
  await openBookings({bookings, routes: {'DELETE /bookings/:id': cancel}});
  await cancelBooking('Cancel booking');
  expect(screen.getByText('No bookings yet')).toBeOnTheScreen();
});

test('Keep booking sends no request', async () => {
  const {api} = await openBookings({bookings: [buildBooking()]});
  await cancelBooking('Keep booking');
  expect(api.getRequests('DELETE /bookings/:id')).toEqual([]);
});

test('a refused cancellation says why', async () => {
  await openBookings({
    bookings: [buildBooking()],
    routes: {'DELETE /bookings/:id': () => replyError(409, 'course_started')},
  });
  await cancelBooking('Cancel booking');
  expect(screen.getByText('This course has already started.')).toBeOnTheScreen();
});

test('a running course offers Scan code and cannot be cancelled', async () => {
  await openBookings({bookings: [buildBooking({course: buildCourse({offsetHours: [-1, 1]})})]});
  expect(screen.getByRole('button', {name: 'Scan code'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel booking'})).toBeNull();
});

test('the holder of a booking can open a withdrawn course', async () => {
  const bookings = [buildBooking({course: buildCourse({published: false})})];
  await openBookings({bookings, routes: {'GET /courses/:id': () => replyError(404, 'not_found')}});
  await pressButton(/Surgical extractions/);
  expect(screen.getByText('The provider has withdrawn this course.')).toBeOnTheScreen();
});

test('bookings show offline after a restart', async () => {
  const {setOnline, restartApp} = await openCoursesTab({bookings: [buildBooking()]});
  await setOnline(false);
  await restartApp();
  await pressCoursesTab();
  await pressButton('My bookings');
  expect(screen.getByText(/^You’re offline. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Surgical extractions')).toBeOnTheScreen();
});

test('the empty state leads to the courses', async () => {
  await openBookings();
  await pressButton('Browse courses');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('a skeleton shows while the bookings load', async () => {
  await openBookings({routes: {'GET /bookings': waitForever}});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('a failed load is not shown as an empty list', async () => {
  await openBookings({routes: {'GET /bookings': () => replyError(503, 'service_unavailable')}});
  expect(screen.getByText('Couldn’t load your bookings')).toBeOnTheScreen();
});
