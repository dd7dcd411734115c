import {act, screen} from '@testing-library/react-native';
import {buildActivity} from '../../test/builders';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {openCoursesTab} from '../../test/courseScreens';
import {failWithNetworkError, replyError, waitForever} from '../../test/fakeApi';
import {createFakeNotifications} from '../../test/fakes';
import {flushPromises, renderApp} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

// The course list updates itself on timers, which then run only when a test advances them.
jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+11:00')});

const DETAIL_ROUTE = 'GET /courses/:id';
const BOOK_ROUTE = 'POST /courses/:id/bookings';

/** `course` and `bookings` in the result are what the server holds. */
async function openCourse({course: overrides, routes, ...options} = {}) {
  const course = buildCourse(overrides);
  const bookings = [];
  function bookCourse() {
    course.bookedCount += 1;
    bookings.push(buildBooking({course}));
    return bookings[0];
  }
  const app = await openCoursesTab({
    courses: [course],
    bookings,
    routes: {[BOOK_ROUTE]: bookCourse, ...routes},
    ...options,
  });
  await pressButton(new RegExp(course.title));
  return {...app, course, bookings, bookCourse};
}

function expectNoBookButton(expectedText) {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Book'})).toBeNull();
}

async function advanceToNextPoll() {
  act(() => jest.advanceTimersByTime(15_000));
  await flushPromises();
}

test('shows the description, venue time, seats, provider reference and who takes payment', async () => {
  const {course} = await openCourse({course: {bookedCount: 13}});
  for (const text of [
    course.description,
    '9:00 am – 5:00 pm AEST',
    '3 seats left',
    /CPD-4473/,
    /settled directly with the provider/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says what the course would add to the user’s hours', async () => {
  await openCourse({activities: [buildActivity({hours: 20})]});
  expect(screen.getByText('This would take you to 27 of 60 hours.')).toBeOnTheScreen();
});

test('Book takes a seat and becomes Cancel booking', async () => {
  await openCourse();
  await pressButton('Book');
  expect(screen.getByText('15 seats left')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Cancel booking'})).toBeOnTheScreen();
});

test('notifications are asked for after a booking, not before', async () => {
  const {services} = await openCourse();
  expect(services.permissions.getRequestedNames()).toEqual([]);

  await pressButton('Book');
  expect(services.permissions.getRequestedNames()).toEqual(['notifications']);
});

test('a second press of Book sends no second request', async () => {
  const {api} = await openCourse({routes: {[BOOK_ROUTE]: waitForever}});
  await pressButton('Book');
  await pressButton('Book');
  expect(api.getRequests(BOOK_ROUTE)).toHaveLength(1);
});

test('a full course says Fully booked', async () => {
  await openCourse({course: {capacity: 1, bookedCount: 1}});
  expectNoBookButton('Fully booked');
});

test('Fully booked appears when the last seat goes while the screen is open', async () => {
  const {course} = await openCourse({course: {capacity: 1}});
  course.bookedCount = 1;
  await advanceToNextPoll();
  expectNoBookButton('Fully booked');
});

test('Fully booked appears when Book is refused', async () => {
  const {course} = await openCourse({course: {capacity: 1}, routes: {[BOOK_ROUTE]: () => replyError(409, 'full')}});
  course.bookedCount = 1;
  await pressButton('Book');
  expect(screen.getByText('Sorry, the last seat has just been taken.')).toBeOnTheScreen();
  expectNoBookButton('Fully booked');
});

test('bookings close when the course starts while the screen is open', async () => {
  await openCourse({course: {offsetHours: [1, 2]}});
  jest.setSystemTime(Date.now() + 61 * 60_000);
  await advanceToNextPoll();
  expectNoBookButton('Bookings closed');
});

test('a booking whose response was lost shows as booked', async () => {
  const {api, bookCourse} = await openCourse();
  api.setRoute(BOOK_ROUTE, () => {
    bookCourse();
    failWithNetworkError();
  });
  await pressButton('Book');
  expect(screen.getByRole('button', {name: 'Cancel booking'})).toBeOnTheScreen();
});

test('Book offline says that there is no network', async () => {
  const {setOnline} = await openCourse();
  await setOnline(false);
  await pressButton('Book');
  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
});

test('a course that was withdrawn after the list loaded cannot be booked', async () => {
  await openCourse({routes: {[DETAIL_ROUTE]: () => replyError(404, 'not_found')}});
  expectNoBookButton('No longer offered');
});

test('a withdrawn course is not offered again while a later request is in flight', async () => {
  const {api} = await openCourse({routes: {[DETAIL_ROUTE]: () => replyError(404, 'not_found')}});
  api.setRoute(DETAIL_ROUTE, waitForever);
  await advanceToNextPoll();
  expectNoBookButton('No longer offered');
});

test('the list shows the current seats on return from the course', async () => {
  const {course} = await openCourse({course: {capacity: 1}});
  course.bookedCount = 1;
  await advanceToNextPoll();
  await pressButton('Back');
  expect(screen.getByRole('button', {name: /Surgical extractions/})).toHaveTextContent(/Fully booked/);
});

test('a listed course that cannot be refreshed warns that its seats may have changed', async () => {
  await openCourse({routes: {[DETAIL_ROUTE]: () => replyError(503, 'service_unavailable')}});
  expect(screen.getByText(/the seats may have changed/)).toBeOnTheScreen();
});

describe('a course that is not on this phone, opened from its reminder', () => {
  const course = buildCourse();

  function openFromReminder(handler) {
    const notifications = createFakeNotifications({initialData: {kind: 'course_start', courseId: course.id}});
    return renderApp({services: {notifications}, routes: {[DETAIL_ROUTE]: handler}});
  }

  test('shows a skeleton while it loads', async () => {
    await openFromReminder(waitForever);
    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  test('opens on Retry after a failed load', async () => {
    const {api} = await openFromReminder(() => replyError(503, 'service_unavailable'));
    expect(screen.getByText('Couldn’t load this course')).toBeOnTheScreen();

    api.setRoute(DETAIL_ROUTE, () => course);
    await pressButton('Retry');
    expect(screen.getByRole('heading', {name: course.title})).toBeOnTheScreen();
  });
});
