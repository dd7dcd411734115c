import {createSerialQueue} from '../sync/serialQueue';
import {areItemsEqual, planDelivery} from './reminderDelivery';
import {planReminders} from './reminderPlan';

function toNotification({key, kind, title, body, params}) {
  return {id: key, title, body, data: {kind, ...params}};
}

/**
 * Returns `synchronizeReminders(inputs)`, which makes the system's notifications and the stored reminder times match
 * the plan for `inputs`. Calls run one at a time, and one that a later call has superseded is skipped.
 */
export function createReminderSynchronizer({notifications, permissions, initialLedger, saveLedger, saveItems}) {
  const enqueue = createSerialQueue();
  // Held here as well as on disk, because a hook's value lags behind its write.
  let ledger = initialLedger;
  let latestInputs;

  async function recordLedger(newLedger) {
    await saveLedger(newLedger);
    ledger = newLedger;
  }

  async function applyDelivery({idsToCancel, toSchedule, toDisplay}) {
    await notifications.cancel(idsToCancel);
    await Promise.all([
      ...toSchedule.map(reminder => notifications.schedule({...toNotification(reminder), fireAt: reminder.fireAt})),
      ...toDisplay.map(reminder => notifications.display(toNotification(reminder))),
    ]);
  }

  async function synchronize({dismissedKeys, storedItems, ...planInputs}) {
    const isPermitted = (await permissions.check('notifications')) === 'granted';
    const scheduled = await notifications.listScheduled();
    const now = Date.now();
    const plan = planReminders({...planInputs, now});
    const delivery = planDelivery({now, plan, isPermitted, scheduled, ledger, storedItems, dismissedKeys});

    // The ledger is written first, so that an interruption cannot repeat a notification.
    await recordLedger(delivery.ledger);
    await applyDelivery(delivery);
    // Sign-out closes the store before it cancels notifications, so a failed write means that these may outlive it.
    await recordLedger(ledger).catch(async error => {
      await notifications.cancel(delivery.toSchedule.map(({key}) => key));
      throw error;
    });
    if (!areItemsEqual(delivery.items, storedItems)) {
      await saveItems(delivery.items);
    }
  }

  return function synchronizeReminders(inputs) {
    latestInputs = inputs;
    return enqueue(() => inputs === latestInputs && synchronize(inputs));
  };
}
