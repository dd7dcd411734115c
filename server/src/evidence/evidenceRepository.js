export function createEvidenceRepository(db) {
  return {
    findEvidence(userId, evidenceId) {
      return db
        .selectFrom('evidence')
        .selectAll()
        .where('userId', '=', userId)
        .where('id', '=', evidenceId)
        .executeTakeFirst();
    },

    async sumEvidenceBytes(userId) {
      const {totalBytes} = await db
        .selectFrom('evidence')
        .select(db.fn.sum('sizeBytes').as('totalBytes'))
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow();
      return totalBytes ?? 0;
    },

    async insertEvidence(evidence) {
      await db.insertInto('evidence').values(evidence).execute();
    },

    /** A trigger adds the files of the deleted row to `file_deletions`. */
    async deleteEvidence(userId, evidenceId) {
      await db.deleteFrom('evidence').where('userId', '=', userId).where('id', '=', evidenceId).execute();
    },
  };
}
