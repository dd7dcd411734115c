import {sql} from 'kysely';

const evidenceSelection = sql`(
  select coalesce(json_agg(json_build_object(
    'id', evidence.id,
    'activityId', evidence.activity_id,
    'fileName', evidence.file_name,
    'mimeType', evidence.mime_type,
    'sizeBytes', evidence.size_bytes,
    'uploadState', 'uploaded',
    'createdAt', to_char(evidence.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by evidence.created_at, evidence.id), '[]')
  from evidence
  where evidence.user_id = activities.user_id and evidence.activity_id = activities.id
)`.as('evidence');

/** Every activity that this repository returns includes its `evidence`. */
export function createActivityRepository(db) {
  const selectActivities = userId =>
    db.selectFrom('activities').selectAll().select(evidenceSelection).where('userId', '=', userId);

  return {
    findActivity(userId, activityId) {
      return selectActivities(userId).where('id', '=', activityId).executeTakeFirst();
    },

    /** Newest first. `cursor` is the `{endDate, id}` of the previous page's last activity. */
    listActivities(userId, {cursor, limit}) {
      return selectActivities(userId)
        .$if(cursor !== undefined, query => query.where(sql`(end_date, id) < (${cursor.endDate}, ${cursor.id})`))
        .orderBy('endDate', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
    },

    /** Lists the activities that are linked to `courseId` or whose dates overlap the range, oldest first. */
    listActivitiesForCourse(userId, {courseId, startDate, endDate}) {
      return selectActivities(userId)
        .where(sql`(course_id = ${courseId} or (start_date <= ${endDate} and end_date >= ${startDate}))`)
        .orderBy('createdAt')
        .execute();
    },

    /** In version order. */
    listChangedActivities(userId, {afterVersion, limit}) {
      return selectActivities(userId)
        .where('syncVersion', '>', afterVersion)
        .orderBy('syncVersion')
        .limit(limit)
        .execute();
    },

    async countActivities(userId) {
      const {activityCount} = await db
        .selectFrom('activities')
        .select(db.fn.countAll().as('activityCount'))
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow();
      return activityCount;
    },

    insertActivity(activity) {
      return db
        .insertInto('activities')
        .values(activity)
        .returningAll()
        .returning(evidenceSelection)
        .executeTakeFirstOrThrow();
    },

    updateActivity(userId, activityId, changes) {
      return db
        .updateTable('activities')
        .set(changes)
        .where('userId', '=', userId)
        .where('id', '=', activityId)
        .returningAll()
        .returning(evidenceSelection)
        .executeTakeFirstOrThrow();
    },

    /** Also deletes the activity's evidence, which schedules the deletion of its files. */
    async deleteActivity(userId, activityId) {
      await db.deleteFrom('activities').where('userId', '=', userId).where('id', '=', activityId).execute();
    },

    /** Returns false when `mutation` was already recorded. */
    async insertMutation(mutation) {
      const {numInsertedOrUpdatedRows} = await db
        .insertInto('activityMutations')
        .values(mutation)
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirstOrThrow();
      return numInsertedOrUpdatedRows > 0;
    },
  };
}
