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

// One raw fragment, because Kysely would otherwise parse and compile each of these columns for every query.
const activitySelection = sql`
  id, user_id as "userId", cycle_id as "cycleId", title, provider_name as "providerName", provider_id as "providerId",
  course_id as "courseId", type, category, start_date as "startDate", end_date as "endDate", hours,
  learning_outcome as "learningOutcome", notes, source, verified, scan_code_id as "scanCodeId", scan_lat as "scanLat",
  scan_lng as "scanLng", sync_version as "syncVersion", created_at as "createdAt", updated_at as "updatedAt",
  ${evidenceSelection}`;

/** Every activity that this repository returns includes its `evidence`. */
export function createActivityRepository(db) {
  // CamelCasePlugin copies every row to rename its keys, which dominates a long list. These queries alias instead.
  const selectActivities = userId =>
    db.withoutPlugins().selectFrom('activities').select(activitySelection).where('user_id', '=', userId);

  return {
    findActivity(userId, activityId) {
      return selectActivities(userId).where('id', '=', activityId).executeTakeFirst();
    },

    /** Newest first. `cursor` is the `{endDate, id}` of the previous page's last activity. */
    listActivities(userId, {cursor, limit}) {
      return selectActivities(userId)
        .$if(cursor !== undefined, query => query.where(sql`(end_date, id) < (${cursor.endDate}, ${cursor.id})`))
        .orderBy('end_date', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
    },

    /** Lists the activities that are linked to `courseId` or whose dates overlap the range, oldest first. */
    listActivitiesForCourse(userId, {courseId, startDate, endDate}) {
      return selectActivities(userId)
        .where(sql`(course_id = ${courseId} or (start_date <= ${endDate} and end_date >= ${startDate}))`)
        .orderBy('created_at')
        .execute();
    },

    /** In version order. */
    listChangedActivities(userId, {afterVersion, limit}) {
      return selectActivities(userId)
        .where('sync_version', '>', afterVersion)
        .orderBy('sync_version')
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
      return db.insertInto('activities').values(activity).returning(activitySelection).executeTakeFirstOrThrow();
    },

    updateActivity(userId, activityId, changes) {
      return db
        .updateTable('activities')
        .set(changes)
        .where('userId', '=', userId)
        .where('id', '=', activityId)
        .returning(activitySelection)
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
