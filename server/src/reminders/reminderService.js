import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {resolveDocumentEdit} from '../sync/documentEdits.js';
import {runUserTransaction} from '../users/userTransaction.js';

const MAX_SENT_KEY_COUNT = 1000;
const DEFAULT_RECORD = {settings: DEFAULT_REMINDER_SETTINGS, editTimes: {}, sentKeys: [], syncVersion: 0};

function sortReminders(reminders) {
  return reminders.toSorted((first, second) => first.fireAt - second.fireAt || first.key.localeCompare(second.key));
}

/** @returns {Promise<{settings, editTimes, items, sentKeys: string[], syncVersion: number}>} `items` are in `fireAt` order. */
export async function getReminders({repositories}, userId) {
  const record = (await repositories.reminders.findReminderSettings(userId)) ?? DEFAULT_RECORD;
  return {...record, items: sortReminders(await repositories.reminders.listReminders(userId))};
}

function mergeItems(stored, userId, items) {
  const idsByKey = new Map(stored.items.map(item => [item.key, item.id]));
  const reminders = items.map(item => ({
    ...item,
    id: idsByKey.get(item.key) ?? randomUUID(),
    userId,
    fireAt: new Date(item.fireAt),
    sent: item.sent || stored.sentKeys.includes(item.key),
  }));
  return sortReminders(reminders);
}

export function updateReminders(dependencies, userId, {items: newItems, ...settingsChanges}) {
  return runUserTransaction(dependencies, userId, async transaction => {
    const {repositories, clock} = transaction;
    const stored = await getReminders(transaction, userId);
    const {settings, editTimes} = {...stored, ...resolveDocumentEdit(stored, settingsChanges, clock.now())};
    const items = mergeItems(stored, userId, newItems ?? stored.items);
    // Phones reschedule after every sync, so a new version for an unchanged list would make them pull without end.
    if (isDeepStrictEqual([editTimes, items], [stored.editTimes, stored.items])) {
      return stored;
    }
    const newSentKeys = items.filter(item => item.sent).map(item => item.key);
    const sentKeys = [...new Set([...stored.sentKeys, ...newSentKeys])].slice(-MAX_SENT_KEY_COUNT);
    const syncVersion = await repositories.sync.incrementSyncVersion(userId);
    await repositories.reminders.upsertReminderSettings({userId, settings, editTimes, sentKeys, syncVersion});
    await repositories.reminders.replaceReminders(userId, items);
    return {settings, editTimes, items};
  });
}
