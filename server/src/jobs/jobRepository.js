import {sql} from 'kysely';

export function createJobRepository(db) {
  return {
    /**
     * Adds a graphile-worker job. Within a transaction, the job exists only if that transaction commits.
     * `payload` outlives a deleted account, so it holds ids and no personal details.
     */
    async enqueueJob(taskName, payload, {runAt = null, maxAttempts = null, jobKey = null, queueName = null} = {}) {
      await sql`
        select from graphile_worker.add_job(
          ${taskName},
          ${JSON.stringify(payload)}::json,
          queue_name => ${queueName},
          run_at => ${runAt},
          max_attempts => ${maxAttempts},
          job_key => ${jobKey}
        )`.execute(db);
    },
  };
}
