import {sql} from 'kysely';

export function createCvRepository(db) {
  return {
    findCvProfile(userId) {
      return db.selectFrom('cvProfiles').selectAll().where('userId', '=', userId).executeTakeFirst();
    },

    async upsertCvProfile(cvProfile) {
      await db
        .insertInto('cvProfiles')
        .values(cvProfile)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(cvProfile))
        .execute();
    },

    /** Lists the ids of the activities that a CV may include: those that are verified or have evidence. */
    async listQualifyingActivityIds(userId) {
      const rows = await db
        .selectFrom('activities')
        .select('id')
        .where('userId', '=', userId)
        .where(sql`(verified or id in (select activity_id from evidence where user_id = ${userId}))`)
        .execute();
      return rows.map(row => row.id);
    },
  };
}
