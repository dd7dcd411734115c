import notifee, {EventType, TriggerType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const FIRE_AT = Date.UTC(2028, 8, 1);
const REMINDER = {id: 'course:1', title: 'Course tomorrow', body: 'Crowns <b> &amp; bridges', data: {courseId: '1'}};

function emitEvent(subscribeFunction, type) {
  return subscribeFunction.mock.lastCall[0]({type, detail: {notification: REMINDER}});
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('schedules on the reminders channel, without an exact alarm', async () => {
  await createNotifications().schedule({...REMINDER, fireAt: FIRE_AT});

  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({id: 'reminders'}));
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({id: 'course:1', data: {courseId: '1'}, android: {channelId: 'reminders'}});
  expect(trigger).toEqual({type: TriggerType.TIMESTAMP, timestamp: FIRE_AT});
});

test('escapes markup on Android, which parses the text as HTML', async () => {
  await createNotifications().display(REMINDER);

  const expectedBody = Platform.select({android: 'Crowns &lt;b> &amp;amp; bridges', ios: REMINDER.body});
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('lists a scheduled notification with its original text', async () => {
  const notifications = createNotifications();
  await notifications.schedule({...REMINDER, fireAt: FIRE_AT});
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValueOnce([{notification, trigger}]);

  expect(await notifications.listScheduled()).toEqual([
    {id: REMINDER.id, fireAt: FIRE_AT, title: REMINDER.title, body: REMINDER.body},
  ]);
});

test('rejects when the library refuses the trigger', async () => {
  notifee.createTriggerNotification.mockImplementationOnce(() => {
    throw new Error("'trigger.timestamp' date must be in the future.");
  });

  await expect(createNotifications().schedule({...REMINDER, fireAt: 0})).rejects.toThrow('in the future');
});

test('cancels only the given triggers', async () => {
  await createNotifications().cancel(['a', 'b']);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['a'], ['b']]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press that arrives through %s', async name => {
  const listener = jest.fn();
  createNotifications().subscribeToPress(listener);

  await emitEvent(notifee[name], EventType.PRESS);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToPress(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('answers the data of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification: REMINDER, pressAction: {id: 'default'}});

  expect(await createNotifications().getInitialData()).toEqual(REMINDER.data);
});

test('answers a press that preceded every subscription as the initial data, once', async () => {
  const notifications = createNotifications();

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(await notifications.getInitialData()).toEqual(REMINDER.data);
  expect(await notifications.getInitialData()).toBeNull();
});
