// Longer than any job runs: the SMTP timeouts end an attempt within a minute.
const ABANDONED_AFTER_SECONDS = 120;

/**
 * Frees the jobs of a worker that died or lost its connection, which graphile-worker would leave
 * locked for 4 hours. A worker is unlocked as a whole, so it must have no recent job that could run
 * again. Scheduled jobs, this one included, have one attempt and cannot.
 */
function releaseAbandonedJobs({ database }) {
  return database.raw(
    `select graphile_worker.force_unlock_workers(array(
       select locked_by from graphile_worker.jobs
       where attempts < max_attempts
       group by locked_by
       having max(locked_at) < now() - make_interval(secs => ?)
     ))`,
    [ABANDONED_AFTER_SECONDS],
  );
}

export const recoveryJobs = [
  { name: 'release_abandoned_jobs', schedule: '* * * * *', run: releaseAbandonedJobs },
];
