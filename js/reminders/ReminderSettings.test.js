import {screen} from '@testing-library/react-native';
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {changeAppState} from '../../test/appState';
import {renderReminderApp} from '../../test/reminderApp';
import {pressButton} from '../../test/userActions';

async function openSettings({settings, ...options} = {}) {
  const app = await renderReminderApp({reminders: {settings: {...DEFAULT_REMINDER_SETTINGS, ...settings}}, ...options});
  await pressButton('Settings');
  return app;
}

afterEach(() => jest.useRealTimers());

test.each([
  [/Hours outstanding/, 'shortfallEnabled'],
  [/End of cycle/, 'cycleEndEnabled'],
  [/Registration renewal/, 'registrationRenewalEnabled'],
  [/Booked courses/, 'courseStartEnabled'],
])('the switch %s stores %s', async (label, name) => {
  const {api} = await openSettings();
  await pressButton(label, 'switch');
  expect(api.database.getDocument('reminders').settings).toEqual({...DEFAULT_REMINDER_SETTINGS, [name]: false});
});

test('a new lead time is scheduled, also offline', async () => {
  const {notifications} = await openSettings({isOnline: false});
  await pressButton('7 days before the cycle ends', 'checkbox');
  expect(notifications.getScheduled().map(({id}) => id)).toContain('shortfall:2028-11-30:7');
});

test('clearing the last lead time switches the reminder off', async () => {
  await openSettings({settings: {shortfallLeadDays: [30]}});
  await pressButton('30 days before the cycle ends', 'checkbox');
  expect(screen.getByRole('switch', {name: /Hours outstanding/})).not.toBeChecked();
});

test('switching a reminder on asks for permission', async () => {
  const {permissions} = await openSettings({permission: 'denied', settings: {courseStartEnabled: false}});
  await pressButton(/Booked courses/, 'switch');
  expect(permissions.getRequestedNames()).toEqual(['notifications']);
});

test('blocked notifications offer the system’s settings', async () => {
  const {permissions} = await openSettings({permission: 'blocked'});
  await pressButton('Open Settings');
  expect(permissions.getSettingsOpenCount()).toBe(1);
});

test('a permission prompt that fails leaves the way to the system’s settings', async () => {
  const {permissions} = await openSettings({permission: 'denied'});
  jest.spyOn(permissions, 'request').mockRejectedValue(new Error('no foreground activity'));
  await pressButton('Turn on notifications');
  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

test('the notice goes when the user returns with notifications on', async () => {
  const {permissions} = await openSettings({permission: 'blocked'});
  permissions.setStatus('notifications', 'granted');
  await changeAppState('active');
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a failed save is reported, and the switch keeps its value', async () => {
  const {services} = await openSettings();
  services.storage.setFull(true);
  await pressButton(/Booked courses/, 'switch');
  expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: /Booked courses/})).toBeChecked();
});

test('the defaults cannot be edited before the first pull', async () => {
  await openSettings({hasPulled: false, isOnline: false});
  expect(screen.queryByRole('switch', {name: /Booked courses/})).toBeNull();
});
