export async function countJobs({pool}, taskName) {
  return (await pool.query('select from graphile_worker.jobs where task_identifier = $1', [taskName])).rowCount;
}
