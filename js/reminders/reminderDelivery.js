import moment from 'moment';

/** Sent reminders stay in the stored list, up to this count, so that a phone knows of them after a sign-in. */
const MAX_SENT_ITEM_COUNT = 100;
/** Android can hold a trigger back. One that is still pending this long after its time is displayed by the app instead. */
export const DELIVERY_TIMEOUT_MS = 60_000;

/**
 * @typedef {{key: string, kind: string, fireAt: number}[]} Ledger The reminders that this phone has handed to the
 *   system. The system does not report a delivery, so an entry counts as sent once its `fireAt` has passed.
 */

const toLedgerEntry = ({key, kind, fireAt}) => ({key, kind, fireAt});
const toItem = ({key, kind, fireAt}, sent) => ({key, kind, fireAt: new Date(fireAt).toISOString(), sent});
const hasKey = (records, key) => records.some(record => record.key === key);

function isSameNotification(notification, {key, fireAt, title, body}) {
  return (
    notification.id === key &&
    notification.fireAt === fireAt &&
    notification.title === title &&
    notification.body === body
  );
}

/** Returns one item for each key of `records`, the latest last. */
function listSentItems(records) {
  const itemsByKey = new Map(records.map(record => [record.key, toItem(record, true)]));
  return [...itemsByKey.values()]
    .sort((first, second) => first.fireAt.localeCompare(second.fireAt) || first.key.localeCompare(second.key))
    .slice(-MAX_SENT_ITEM_COUNT);
}

/** Compares two lists of `/reminders` items, ignoring their order and the ids that the server adds. */
export function areItemsEqual(firstItems, secondItems) {
  const serializeItems = items => String(items.map(item => JSON.stringify(toItem(item, item.sent))).sort());
  return serializeItems(firstItems) === serializeItems(secondItems);
}

/**
 * Compares `plan` with what the system has `scheduled` and what was already sent. Applying the result and calling
 * again yields no further change.
 * @returns {{idsToCancel: string[], toSchedule: object[], toDisplay: object[], ledger: Ledger, items: object[]}}
 */
export function planDelivery({now, plan, isPermitted, scheduled, ledger, storedItems, dismissedKeys}) {
  // Without permission the system may have dropped a notification, so its banner must still show.
  const firedEntries = isPermitted ? ledger.filter(({fireAt}) => fireAt <= now) : [];
  const sentRecords = [
    ...firedEntries,
    ...plan.filter(({key}) => dismissedKeys.includes(key)),
    ...storedItems.filter(({sent}) => sent),
  ];
  const unsentReminders = plan.filter(({key}) => !hasKey(sentRecords, key));
  const notifiedReminders = isPermitted ? unsentReminders : [];
  const upcomingReminders = notifiedReminders.filter(({fireAt}) => fireAt > now);
  const dueReminders = notifiedReminders.filter(({fireAt}) => fireAt <= now && moment(fireAt).isSame(now, 'day'));
  const firingIds = scheduled
    .filter(({id, fireAt}) => hasKey(firedEntries, id) && now - fireAt < DELIVERY_TIMEOUT_MS)
    .map(({id}) => id);
  const idsToCancel = scheduled
    .map(({id}) => id)
    .filter(id => !hasKey(upcomingReminders, id) && !firingIds.includes(id));
  const overdueReminders = plan.filter(({key}) => idsToCancel.includes(key) && hasKey(firedEntries, key));

  return {
    idsToCancel,
    toSchedule: upcomingReminders.filter(
      reminder => !scheduled.some(notification => isSameNotification(notification, reminder)),
    ),
    toDisplay: [...dueReminders, ...overdueReminders],
    ledger: [...firedEntries.slice(-MAX_SENT_ITEM_COUNT), ...dueReminders, ...upcomingReminders].map(toLedgerEntry),
    items: [
      ...listSentItems([...dueReminders, ...sentRecords]),
      ...unsentReminders.filter(({key}) => !hasKey(dueReminders, key)).map(reminder => toItem(reminder, false)),
    ],
  };
}
