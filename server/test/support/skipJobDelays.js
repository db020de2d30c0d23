/** Skips the minutes before retries are due and abandoned jobs are released; a worker does the rest. */
export function skipJobDelays({ database }) {
  return database.raw(`
    update graphile_worker._private_jobs set locked_at = now() - interval '1 hour'
    where locked_at < now() - interval '10 seconds';
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now());
    select graphile_worker.add_job('release_abandoned_jobs', max_attempts := 1);
  `);
}
