import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {runUserTransaction} from '../users/userTransaction.js';

const MAX_SENT_KEY_COUNT = 1000;
const DEFAULT_RECORD = {settings: DEFAULT_REMINDER_SETTINGS, sentKeys: [], syncVersion: 0};

function sortReminders(reminders) {
  return reminders.toSorted((first, second) => first.fireAt - second.fireAt || first.key.localeCompare(second.key));
}

/** @returns {Promise<{settings, items, sentKeys: string[], syncVersion: number}>} `items` are in `fireAt` order. */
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

export function updateReminders(dependencies, userId, changes) {
  return runUserTransaction(dependencies, userId, async transaction => {
    const {repositories} = transaction;
    const stored = await getReminders(transaction, userId);
    const settings = changes.settings ?? stored.settings;
    const items = mergeItems(stored, userId, changes.items ?? stored.items);
    // Phones reschedule after every sync, so a new version for an unchanged list would make them pull without end.
    if (isDeepStrictEqual([settings, items], [stored.settings, stored.items])) {
      return stored;
    }
    const newSentKeys = items.filter(item => item.sent).map(item => item.key);
    const sentKeys = [...new Set([...stored.sentKeys, ...newSentKeys])].slice(-MAX_SENT_KEY_COUNT);
    const syncVersion = await repositories.sync.incrementSyncVersion(userId);
    await repositories.reminders.upsertReminderSettings({userId, settings, sentKeys, syncVersion});
    await repositories.reminders.replaceReminders(userId, items);
    return {settings, items};
  });
}
