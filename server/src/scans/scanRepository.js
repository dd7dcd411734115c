/** A scan is deleted with its activity. */
export function createScanRepository(db) {
  return {
    listScans(userId, courseId) {
      return db
        .selectFrom('scans')
        .selectAll()
        .where('userId', '=', userId)
        .where('courseId', '=', courseId)
        .orderBy('code')
        .execute();
    },

    async insertScan(scan) {
      await db.insertInto('scans').values(scan).execute();
    },
  };
}
