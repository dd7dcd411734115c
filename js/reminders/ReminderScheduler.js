import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesContext';
import {useElapsedCount} from '../services/useElapsedCount';
import {LogbookError, useHasPulled, useLocalValue, useLogbook, useSyncStatus, useUser} from '../sync';
import {DELIVERY_TIMEOUT_MS} from './reminderDelivery';
import {openReminder} from './reminderDestination';
import {createReminderSynchronizer} from './reminderSynchronizer';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderInputs} from './useReminderInputs';

/** Opens the screen of a tapped notification. A tap that launched the app can arrive twice, which navigates once. */
function useNotificationPresses() {
  const {notifications, crashReporter} = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const unsubscribe = notifications.subscribeToPress(data => openReminder(navigation, data));
    notifications
      .getInitialData()
      .then(data => data && openReminder(navigation, data))
      .catch(crashReporter.recordError);
    return unsubscribe;
  }, [notifications, crashReporter, navigation]);
}

function NotificationSynchronizer() {
  const {notifications, permissions, crashReporter} = useServices();
  const {updateReminders} = useLogbook();
  const {inputs} = useReminderInputs();
  const {isOff} = useNotificationPermission();
  const {lastSyncedAt} = useSyncStatus();
  const [ledger, saveLedger] = useLocalValue('notificationLedger', []);
  const elapsedCount = useElapsedCount(ledger.flatMap(({fireAt}) => [fireAt, fireAt + DELIVERY_TIMEOUT_MS]));
  const [synchronizeReminders] = useState(() =>
    createReminderSynchronizer({
      notifications,
      permissions,
      initialLedger: ledger,
      saveLedger,
      saveItems: items => updateReminders({items}),
    }),
  );

  useEffect(() => {
    // A LogbookError is a full disk or a store closed by sign-out, and neither is a defect.
    const runSynchronization = () =>
      synchronizeReminders(inputs).catch(error => error instanceof LogbookError || crashReporter.recordError(error));
    runSynchronization();
    // The time zone can change while the app is in the background.
    const subscription = AppState.addEventListener('change', runSynchronization);
    return () => subscription.remove();
  }, [synchronizeReminders, crashReporter, inputs, isOff, lastSyncedAt, elapsedCount]);

  return null;
}

/** Renders nothing. It schedules only after the first pull, since until then the hours and settings are incomplete. */
export function ReminderScheduler() {
  const {id: userId} = useUser();
  const hasPulled = useHasPulled();
  useNotificationPresses();
  return hasPulled ? <NotificationSynchronizer key={userId} /> : null;
}
