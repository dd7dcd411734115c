export function createEmailChangeNoticeRepository(db) {
  return {
    insertNotice(notice) {
      return db.insertInto('emailChangeNotices').values(notice).returningAll().executeTakeFirstOrThrow();
    },

    findNotice(noticeId) {
      return db.selectFrom('emailChangeNotices').selectAll().where('id', '=', noticeId).executeTakeFirst();
    },

    async deleteNotice(noticeId) {
      await db.deleteFrom('emailChangeNotices').where('id', '=', noticeId).execute();
    },

    async deleteNoticesCreatedBefore(time) {
      await db.deleteFrom('emailChangeNotices').where('createdAt', '<', time).execute();
    },
  };
}
