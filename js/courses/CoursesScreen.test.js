import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {createCourseRoutes, openCoursesTab, pressCoursesTab} from '../../test/courseScreens';
import {replyError, waitForever} from '../../test/fakeApi';
import {flushPromises} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

// The course list updates itself on timers, which then run only when a test advances them.
jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+11:00')});

const extractions = buildCourse();
const complaints = buildCourse({
  title: 'Handling complaints',
  category: 'non_clinical',
  mode: 'online',
  venueText: null,
});
const courses = [extractions, complaints];
const answerUnavailable = () => replyError(503, 'service_unavailable');

function pressFilter(name) {
  return pressButton(name, 'checkbox');
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

test('a card shows the date, provider, venue, hours, category and price', async () => {
  await openCoursesTab({courses: [buildCourse({startDate: '2030-02-27', endDate: '2030-02-27'})]});
  for (const text of ['27', 'FEB', 'Coastal Dental Learning', 'Southport, QLD', '7 h clinical', '$1,250']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an online course shows its start in the phone’s time zone', async () => {
  const times = {startsAt: '2030-02-27T23:00:00+08:00', endsAt: '2030-02-27T23:30:00+08:00', startDate: '2030-02-27'};
  await openCoursesTab({courses: [{...complaints, ...times}]});
  expect(screen.getByText('Online, 2:00 am your time')).toBeOnTheScreen();
  expect(screen.getByText('28')).toBeOnTheScreen();
});

test.each([
  [13, '3 seats left'],
  [15, '1 seat left'],
  [16, 'Fully booked'],
])('with %i of 16 seats booked, a card says %s', async (bookedCount, expectedText) => {
  await openCoursesTab({courses: [buildCourse({bookedCount})]});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the holder of a seat in a full course sees Booked', async () => {
  const course = buildCourse({bookedCount: 16});
  await openCoursesTab({courses: [course], bookings: [buildBooking({course})]});
  expect(screen.getByText('Booked')).toBeOnTheScreen();
  expect(screen.queryByText('Fully booked')).toBeNull();
});

test('a category and a mode filter combine', async () => {
  const {api} = await openCoursesTab({courses});
  await pressFilter('Non-clinical');
  await pressFilter('Online');
  expect(api.getRequests('GET /courses').at(-1).query).toEqual({category: 'non_clinical', mode: 'online'});
  expect(screen.queryByText(extractions.title)).toBeNull();
});

test('typing a search makes one request, with the trimmed text', async () => {
  const {api} = await openCoursesTab({courses});
  for (const text of ['c', 'comp', 'complaints ']) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
  }
  act(() => jest.advanceTimersByTime(250));
  await flushPromises();
  expect(api.getRequests('GET /courses').map(request => request.query.search)).toEqual([undefined, 'complaints']);
});

test('no results names the filter and offers to clear it', async () => {
  await openCoursesTab({courses: [extractions]});
  await pressFilter('Online');
  expect(screen.getByText('No upcoming online courses.')).toBeOnTheScreen();

  await pressButton('Show all courses');
  expect(screen.getByText(extractions.title)).toBeOnTheScreen();
});

test('the next page is added to the list', async () => {
  const getPage = ({query}) =>
    query.cursor ? {items: [complaints], nextCursor: null} : {items: [extractions], nextCursor: 'next'};
  await openCoursesTab({routes: {'GET /courses': getPage}});
  await pressButton('Show more courses');
  expect(screen.getByText(extractions.title)).toBeOnTheScreen();
  expect(screen.getByText(complaints.title)).toBeOnTheScreen();
});

test('pulling down refreshes the list', async () => {
  const serverCourses = [extractions];
  await openCoursesTab({courses: serverCourses});
  serverCourses.push(complaints);
  await pullToRefresh();
  expect(screen.getByText(complaints.title)).toBeOnTheScreen();
});

test('a failed refresh keeps the list and says so', async () => {
  const {api} = await openCoursesTab({courses});
  api.setRoute('GET /courses', answerUnavailable);
  await pullToRefresh();
  expect(screen.getByText(/^Couldn’t refresh. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText(extractions.title)).toBeOnTheScreen();
});

test('a skeleton shows while the list loads', async () => {
  await openCoursesTab({routes: {'GET /courses': waitForever}});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('an empty catalogue says so', async () => {
  await openCoursesTab();
  expect(screen.getByText('No upcoming courses')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const {api} = await openCoursesTab({routes: {'GET /courses': answerUnavailable}});
  expect(screen.getByText('Couldn’t load courses')).toBeOnTheScreen();

  api.setRoute('GET /courses', createCourseRoutes({courses})['GET /courses']);
  await pressButton('Retry');
  expect(screen.getByText(extractions.title)).toBeOnTheScreen();
});

describe('offline', () => {
  async function restartOffline() {
    const app = await openCoursesTab({courses});
    await pressFilter('Online');
    await app.setOnline(false);
    await app.restartApp();
    await pressCoursesTab();
  }

  test('the last unfiltered list shows with a banner after a restart', async () => {
    await restartOffline();
    expect(screen.getByText(/^You’re offline. Last updated/)).toBeOnTheScreen();
    expect(screen.getByText(extractions.title)).toBeOnTheScreen();
  });

  test('filters apply to the stored list', async () => {
    await restartOffline();
    await pressFilter('Clinical');
    expect(screen.getByText(extractions.title)).toBeOnTheScreen();
    expect(screen.queryByText(complaints.title)).toBeNull();
  });

  test('a stored course opens', async () => {
    await restartOffline();
    await pressButton(/Surgical extractions/);
    expect(screen.getByText(extractions.description)).toBeOnTheScreen();
  });

  test('a stored course that has since started is not listed', async () => {
    const data = [buildCourse({title: 'Started course', offsetHours: [-1, 1]}), extractions];
    await openCoursesTab({isOnline: false, localValues: {courses: {data, updatedAt: Date.now()}}});
    expect(screen.getByText(extractions.title)).toBeOnTheScreen();
    expect(screen.queryByText('Started course')).toBeNull();
  });

  test('with nothing stored, the list loads by itself when the phone reconnects', async () => {
    const {setOnline} = await openCoursesTab({courses, isOnline: false});
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.getByText(extractions.title)).toBeOnTheScreen();
  });
});
