export function createReminderRepository(db) {
  return {
    findReminderSettings(userId) {
      return db.selectFrom('reminderSettings').selectAll().where('userId', '=', userId).executeTakeFirst();
    },

    async upsertReminderSettings(record) {
      const row = {...record, settings: JSON.stringify(record.settings)};
      await db
        .insertInto('reminderSettings')
        .values(row)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(row))
        .execute();
    },

    listReminders(userId) {
      return db.selectFrom('reminders').selectAll().where('userId', '=', userId).execute();
    },

    async replaceReminders(userId, reminders) {
      await db.deleteFrom('reminders').where('userId', '=', userId).execute();
      if (reminders.length > 0) {
        await db.insertInto('reminders').values(reminders).execute();
      }
    },
  };
}
