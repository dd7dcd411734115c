import {act, screen} from '@testing-library/react-native';
import {changeAppState} from '../../test/appState';
import {buildActivity} from '../../test/builders';
import {buildCourse} from '../../test/courseBuilders';
import {failWithNetworkError} from '../../test/fakeApi';
import {getReminderDayTime, renderReminderApp, SHORTFALL_KEY} from '../../test/reminderApp';
import {flushPromises} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';

const AFTERNOON = getReminderDayTime('15:00');

const findShortfall = notifications => notifications.getScheduled().find(({id}) => id === SHORTFALL_KEY);

async function deleteActivity(title) {
  await pressButton(new RegExp(title));
  await pressButton(/^Delete/);
  await pressButton(/^Delete/);
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('permission is not requested at launch', async () => {
    const {permissions} = await renderReminderApp({permission: 'denied'});
    expect(permissions.getRequestedNames()).toEqual([]);
  });

  test('the times are stored once, and later launches write nothing', async () => {
    const {api, restartApp} = await renderReminderApp();
    await restartApp();
    expect(api.getRequests('PUT /reminders')).toHaveLength(1);
    expect(api.database.getDocument('reminders').items).toContainEqual({
      key: SHORTFALL_KEY,
      kind: 'shortfall',
      fireAt: getReminderDayTime('09:00').toISOString(),
      sent: false,
    });
  });

  test('a restart schedules nothing again', async () => {
    const {notifications, restartApp} = await renderReminderApp();
    await restartApp();
    expect(notifications.schedule).toHaveBeenCalledTimes(notifications.getScheduled().length);
  });

  test('an offline change updates the text', async () => {
    const {notifications} = await renderReminderApp({isOnline: false});
    await deleteActivity('Infection control update');
    expect(findShortfall(notifications).title).toBe('60 hours outstanding');
  });

  test('hours met on another phone cancel the shortfall after a sync', async () => {
    const {api, notifications, setOnline} = await renderReminderApp({isOnline: false});
    expect(findShortfall(notifications)).toBeDefined();
    api.database.putActivity(buildActivity({endDate: '2027-01-01', hours: 50}));
    await setOnline(true);
    expect(findShortfall(notifications)).toBeUndefined();
  });

  test('nothing is scheduled or displayed before the first pull', async () => {
    const routes = {'GET /sync': failWithNetworkError};
    const {notifications} = await renderReminderApp({now: AFTERNOON, hasPulled: false, routes});
    expect([...notifications.getScheduled(), ...notifications.getDisplayed()]).toEqual([]);
  });

  test('permission granted in the system’s settings schedules on return', async () => {
    const {notifications, permissions} = await renderReminderApp({permission: 'blocked'});
    permissions.setStatus('notifications', 'granted');
    await changeAppState('active');
    expect(findShortfall(notifications).title).toBe('50 hours outstanding');
  });

  test('a notification that fires while the app is open is stored as sent', async () => {
    const {api} = await renderReminderApp();
    jest.setSystemTime(getReminderDayTime('09:00'));
    act(() => jest.advanceTimersByTime(15_000));
    await flushPromises();
    expect(api.database.getDocument('reminders').items.find(({key}) => key === SHORTFALL_KEY).sent).toBe(true);
  });

  test('sign-out cancels everything', async () => {
    const {notifications} = await renderReminderApp();
    await signOut();
    expect(notifications.getScheduled()).toEqual([]);
  });
});

describe('a reminder whose time has passed today', () => {
  test('is displayed at once', async () => {
    const {notifications} = await renderReminderApp({now: AFTERNOON});
    expect(notifications.getDisplayed()).toMatchObject([{title: '50 hours outstanding'}]);
  });

  test('is not repeated after an offline restart', async () => {
    const {notifications, restartApp} = await renderReminderApp({now: AFTERNOON, isOnline: false});
    await restartApp();
    expect(notifications.display).toHaveBeenCalledTimes(1);
  });

  test('is not repeated after sign-out and sign-in', async () => {
    const {notifications} = await renderReminderApp({now: AFTERNOON});
    await signOut();
    await pressButton(/sign in/i);
    await enterText('Email', 'mia.nguyen@example.com');
    await enterText('Password', 'molar-crown-bridge');
    await pressButton('Sign in');
    expect(notifications.getScheduled()).not.toEqual([]);
    expect(notifications.display).toHaveBeenCalledTimes(1);
  });
});

describe('tapping a notification', () => {
  test('opens the course from a cold start', async () => {
    const course = buildCourse();
    const initialData = {kind: 'course_start', courseId: course.id};
    await renderReminderApp({initialData, routes: {'GET /courses/:id': () => course}});
    await flushPromises();
    expect(screen.getByText(course.description)).toBeOnTheScreen();
  });

  test.each([
    [{kind: 'shortfall'}, 'Recent activities'],
    [{kind: 'cycle_end', cycleStartDate: '2022-12-01'}, 'CPD summary 2022–2025'],
    [{kind: 'registration_renewal'}, /profile/i],
    [{kind: 'unknown'}, 'Settings'],
  ])('with %j over Settings shows %s', async (data, heading) => {
    const {notifications} = await renderReminderApp();
    await pressButton('Settings');
    act(() => notifications.emitPress(data));
    await flushPromises();
    expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
  });
});
