import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {buildUser} from '../../test/builders';
import {createFakeNotifications} from '../../test/fakes/notifications';
import {createFakePermissions} from '../../test/fakes/permissions';
import {createReminderSynchronizer} from './reminderSynchronizer';

const STORE_ERROR = new Error('The local store is closed');

function synchronizeWith(notifications, saveLedger) {
  const synchronizeReminders = createReminderSynchronizer({
    notifications,
    permissions: createFakePermissions({notifications: 'granted'}),
    initialLedger: [],
    saveLedger,
    saveItems: jest.fn(),
  });
  const settings = DEFAULT_REMINDER_SETTINGS;
  return synchronizeReminders({
    user: buildUser(),
    activities: [],
    bookings: [],
    settings,
    storedItems: [],
    dismissedKeys: [],
  });
}

test.each([
  ['before', jest.fn().mockRejectedValue(STORE_ERROR)],
  ['during', jest.fn().mockResolvedValueOnce().mockRejectedValue(STORE_ERROR)],
])('no notification outlives a store that closes %s the scheduling', async (_, saveLedger) => {
  const notifications = createFakeNotifications();
  await expect(synchronizeWith(notifications, saveLedger)).rejects.toBe(STORE_ERROR);
  expect(notifications.getScheduled()).toEqual([]);
});
