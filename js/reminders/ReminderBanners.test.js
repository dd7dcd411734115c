import {act, screen} from '@testing-library/react-native';
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {buildBooking, buildCourse} from '../../test/courseBuilders';
import {getReminderDayTime, renderReminderApp, SHORTFALL_KEY} from '../../test/reminderApp';
import {pressButton} from '../../test/userActions';

const DUE_AND_BLOCKED = {now: getReminderDayTime('15:00'), permission: 'blocked'};
const INVITATION = 'Get a reminder before each deadline';

afterEach(() => jest.useRealTimers());

describe('a due reminder', () => {
  test('shows as one banner while notifications are off', async () => {
    await renderReminderApp(DUE_AND_BLOCKED);
    expect(screen.getByText('50 hours outstanding')).toBeOnTheScreen();
  });

  test('appears at its time on an open dashboard', async () => {
    await renderReminderApp({
      permission: 'blocked',
      reminders: {settings: {...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays: [90]}},
    });
    expect(screen.queryByText('50 hours outstanding')).toBeNull();
    jest.setSystemTime(getReminderDayTime('09:00'));
    act(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByText(/ends in 90 days/)).toBeOnTheScreen();
  });

  test('has no banner while notifications are on', async () => {
    await renderReminderApp({...DUE_AND_BLOCKED, permission: 'granted'});
    expect(screen.queryByText('50 hours outstanding')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const {restartApp} = await renderReminderApp({...DUE_AND_BLOCKED, isOnline: false});
    await pressButton('Dismiss');
    await restartApp();
    expect(screen.queryByText('50 hours outstanding')).toBeNull();
  });

  test('is stored as sent when dismissed', async () => {
    const {api} = await renderReminderApp(DUE_AND_BLOCKED);
    await pressButton('Dismiss');
    expect(api.database.getDocument('reminders').items.find(({key}) => key === SHORTFALL_KEY).sent).toBe(true);
  });

  test('for a booked course opens that course', async () => {
    const buildImminentCourse = () => buildCourse({id: 'course-1', offsetHours: [20, 27]});
    const routes = {
      'GET /bookings': () => ({items: [buildBooking({course: buildImminentCourse()})]}),
      'GET /courses/:id': buildImminentCourse,
    };
    await renderReminderApp({permission: 'blocked', routes});
    await pressButton('View course');
    expect(screen.getByText('About this course')).toBeOnTheScreen();
  });

  test('does not repeat the dashboard’s card for a closed cycle', async () => {
    await renderReminderApp({now: new Date('2028-12-01T12:00+11:00'), permission: 'blocked'});
    expect(screen.getAllByText('Your 2025–2028 cycle has closed')).toHaveLength(1);
  });
});

describe('the invitation', () => {
  test('waits for the first activity', async () => {
    await renderReminderApp({permission: 'denied', activities: []});
    expect(screen.queryByText(INVITATION)).toBeNull();
  });

  test('schedules the reminders once accepted', async () => {
    const {notifications} = await renderReminderApp({permission: 'denied'});
    await pressButton('Turn on notifications');
    expect(notifications.getScheduled().map(({id}) => id)).toContain(SHORTFALL_KEY);
  });

  test('does not return after the system’s prompt is refused', async () => {
    const {permissions, restartApp} = await renderReminderApp({permission: 'denied'});
    permissions.setAnswer('notifications', 'denied');
    await pressButton('Turn on notifications');
    await restartApp();
    expect(screen.queryByText(INVITATION)).toBeNull();
  });

  test('does not return after "Not now"', async () => {
    const {restartApp} = await renderReminderApp({permission: 'denied'});
    await pressButton('Not now');
    await restartApp();
    expect(screen.queryByText(INVITATION)).toBeNull();
  });
});
