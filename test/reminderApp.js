import {buildActivity, buildUser} from './builders';
import {createFakeNotifications} from './fakes/notifications';
import {createFakePermissions} from './fakes/permissions';
import {renderApp} from './renderApp';

export const SHORTFALL_KEY = 'shortfall:2028-11-30:90';

/** Returns `time` in Sydney on the day that is 90 days before the 2025–2028 cycle ends. */
export function getReminderDayTime(time) {
  return new Date(`2028-09-01T${time}+10:00`);
}

/** Launches the app on fake timers, by default at 8 am on the reminder day with 10 clinical hours logged. */
export async function renderReminderApp({
  now = getReminderDayTime('08:00'),
  permission = 'granted',
  initialData,
  ...options
} = {}) {
  jest.useFakeTimers({now, advanceTimers: true});
  const notifications = createFakeNotifications({initialData});
  const permissions = createFakePermissions({notifications: permission});
  jest.spyOn(notifications, 'display');
  jest.spyOn(notifications, 'schedule');
  const app = await renderApp({
    user: buildUser({createdAt: '2026-02-01T00:00:00.000Z'}),
    activities: [buildActivity({endDate: '2026-06-01', hours: 10})],
    services: {notifications, permissions},
    ...options,
  });
  return {...app, notifications, permissions};
}
