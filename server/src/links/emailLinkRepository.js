export function createEmailLinkRepository(db) {
  const selectLinks = () => db.selectFrom('emailLinks').selectAll();
  return {
    insertLink(link) {
      return db.insertInto('emailLinks').values(link).returningAll().executeTakeFirstOrThrow();
    },

    findLink(linkId) {
      return selectLinks().where('id', '=', linkId).executeTakeFirst();
    },

    findLinkByToken(tokenHash) {
      return selectLinks().where('tokenHash', '=', tokenHash).executeTakeFirst();
    },

    /** Returns false when the link is used or deleted, so that of concurrent uses only one succeeds. */
    async updateUnusedLink(linkId, changes) {
      const {numUpdatedRows} = await db
        .updateTable('emailLinks')
        .set(changes)
        .where('id', '=', linkId)
        .where('usedAt', 'is', null)
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async deleteUnusedLinks(userId, purpose) {
      await db
        .deleteFrom('emailLinks')
        .where('userId', '=', userId)
        .where('purpose', '=', purpose)
        .where('usedAt', 'is', null)
        .execute();
    },

    async deleteLinksByEmail(email) {
      await db.deleteFrom('emailLinks').where('email', '=', email).execute();
    },

    async deleteLinksExpiredBefore(time) {
      await db.deleteFrom('emailLinks').where('expiresAt', '<', time).execute();
    },
  };
}
