export function createFileDeletionRepository(db) {
  return {
    async insertFileDeletions(fileKeys, deleteAfter) {
      await db
        .insertInto('fileDeletions')
        .values(fileKeys.map(fileKey => ({fileKey, deleteAfter})))
        .execute();
    },

    async rescheduleFileDeletions(fileKeys, deleteAfter) {
      await db.updateTable('fileDeletions').set({deleteAfter}).where('fileKey', 'in', fileKeys).execute();
    },

    async deleteFileDeletions(fileKeys) {
      await db.deleteFrom('fileDeletions').where('fileKey', 'in', fileKeys).execute();
    },

    /** In key order, starting after `afterFileKey`. */
    async listDueFileKeys(now, {afterFileKey, limit}) {
      const rows = await db
        .selectFrom('fileDeletions')
        .select('fileKey')
        .where('deleteAfter', '<=', now)
        .where('fileKey', '>', afterFileKey)
        .orderBy('fileKey')
        .limit(limit)
        .execute();
      return rows.map(row => row.fileKey);
    },
  };
}
