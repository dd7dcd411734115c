import {useMemo} from 'react';
import {useBookings} from '../courses/useBookings';
import {useActivities, useLocalValue, useReminders, useUser} from '../sync';

const MAX_DISMISSED_KEY_COUNT = 50;

/** Returns `inputs`, the data that reminders depend on, and `dismissReminder(key)` for a banner. */
export function useReminderInputs() {
  const user = useUser();
  const activities = useActivities();
  const {bookings} = useBookings();
  const {settings, items: storedItems} = useReminders();
  const [dismissedKeys, setDismissedKeys] = useLocalValue('dismissedReminderKeys', []);

  const inputs = useMemo(
    () => ({user, activities, bookings, settings, storedItems, dismissedKeys}),
    [user, activities, bookings, settings, storedItems, dismissedKeys],
  );
  const dismissReminder = key => setDismissedKeys(keys => [...keys, key].slice(-MAX_DISMISSED_KEY_COUNT));
  return {inputs, dismissReminder};
}
