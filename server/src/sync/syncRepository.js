import {sql} from 'kysely';

export function createSyncRepository(db) {
  const selectTombstones = userId => db.selectFrom('activityTombstones').selectAll().where('userId', '=', userId);

  return {
    /**
     * Identifies this copy of the data. Point-in-time recovery and failover start a new timeline, and restoring a dump
     * creates a new table, database or cluster, so each of them changes the result.
     */
    async getEpoch() {
      const {rows} = await sql`
        select md5(concat_ws(':', system_identifier, timeline_id, pg_database.oid, 'activities'::regclass::oid)) as epoch
        from pg_control_system(), pg_control_checkpoint(), pg_database
        where datname = current_database()`.execute(db);
      return rows[0].epoch;
    },

    /** The row lock lasts until the transaction ends, so one user's versions commit in ascending order. */
    async incrementSyncVersion(userId) {
      const {syncVersion} = await db
        .updateTable('users')
        .set(builder => ({syncVersion: builder('syncVersion', '+', 1)}))
        .where('id', '=', userId)
        .returning('syncVersion')
        .executeTakeFirstOrThrow();
      return syncVersion;
    },

    findTombstone(userId, activityId) {
      return selectTombstones(userId).where('id', '=', activityId).executeTakeFirst();
    },

    /** In version order. */
    listTombstones(userId, {afterVersion, limit}) {
      return selectTombstones(userId)
        .where('syncVersion', '>', afterVersion)
        .orderBy('syncVersion')
        .limit(limit)
        .execute();
    },

    async insertTombstone(tombstone) {
      await db.insertInto('activityTombstones').values(tombstone).execute();
    },
  };
}
