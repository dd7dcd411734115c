/** `manifest` is left out: it can take megabytes, and the phone polls. */
const STATUS_COLUMNS = ['id', 'status', 'fileCount', 'processedFileCount', 'result', 'leaseExpiresAt', 'expiresAt'];

export const UNFINISHED_STATUSES = ['queued', 'running'];

export function createExportRepository(db) {
  return {
    /** Returns the user's only export. */
    findExport(userId) {
      return db.selectFrom('evidenceExports').select(STATUS_COLUMNS).where('userId', '=', userId).executeTakeFirst();
    },

    async insertExport(evidenceExport) {
      await db.insertInto('evidenceExports').values(evidenceExport).execute();
    },

    /** Leases the oldest export that is queued or abandoned, and returns it. */
    claimExport(now, lease) {
      const claimableExport = db
        .selectFrom('evidenceExports')
        .select('userId')
        .where('status', 'in', UNFINISHED_STATUSES)
        .where(({eb, or}) => or([eb('status', '=', 'queued'), eb('leaseExpiresAt', '<=', now)]))
        .where('expiresAt', '>', now)
        .orderBy('expiresAt')
        .limit(1)
        .forUpdate()
        .skipLocked();
      return db
        .updateTable('evidenceExports')
        .set(eb => ({...lease, status: 'running', attemptCount: eb('attemptCount', '+', 1)}))
        .where('userId', '=', claimableExport)
        .returningAll()
        .executeTakeFirst();
    },

    /** Returns false, and changes nothing, when `leaseId` no longer holds a running export. */
    async updateLeasedExport({userId, leaseId}, changes) {
      const {numUpdatedRows} = await db
        .updateTable('evidenceExports')
        .set(changes)
        .where('userId', '=', userId)
        .where('leaseId', '=', leaseId)
        .where('status', '=', 'running')
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    /** Returns the file references of the deleted export, when the user had one. */
    deleteExport(userId) {
      return db
        .deleteFrom('evidenceExports')
        .where('userId', '=', userId)
        .returning(['summaryKey', 'result'])
        .executeTakeFirst();
    },

    async deleteExpiredExports(now) {
      await db.deleteFrom('evidenceExports').where('expiresAt', '<=', now).execute();
    },
  };
}
