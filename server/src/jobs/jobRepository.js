import {sql} from 'kysely';

export function createJobRepository(db) {
  return {
    /**
     * Adds a graphile-worker job. Within a transaction, the job exists only if that transaction commits.
     * `payload` outlives a deleted account, so it holds ids and no personal details.
     */
    async enqueueJob(taskName, payload, {maxAttempts = null, jobKey = null} = {}) {
      await sql`
        select from graphile_worker.add_job(
          ${taskName},
          ${JSON.stringify(payload)}::json,
          max_attempts => ${maxAttempts},
          job_key => ${jobKey}
        )`.execute(db);
    },

    async recordRunnerHeartbeat(runnerId) {
      await sql`
        insert into job_runners values (${runnerId}, now())
        on conflict (id) do update set heartbeat_at = excluded.heartbeat_at`.execute(db);
    },

    /** Unlocks the jobs of each runner that has neither sent a heartbeat nor locked a job within `timeoutMs`. */
    async unlockAbandonedJobs(timeoutMs) {
      const cutoffTime = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
      await sql`delete from job_runners where heartbeat_at < ${cutoffTime}`.execute(db);
      await sql`
        select from graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs
          where locked_at is not null and not exists (select from job_runners where job_runners.id = locked_by)
          group by locked_by
          having max(locked_at) < ${cutoffTime}
        ))`.execute(db);
    },
  };
}
