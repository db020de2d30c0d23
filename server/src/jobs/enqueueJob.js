/**
 * Adds a job. With a transaction's context, the job commits or rolls back with the other writes.
 * A job with the same `jobKey` that has not started is replaced.
 */
export async function enqueueJob({ database }, name, payload, options = {}) {
  const { jobKey = null, delayMs = 0, maxAttempts = 25 } = options;
  await database.raw(
    `select graphile_worker.add_job(
       :name, :payload,
       job_key => :jobKey,
       max_attempts => :maxAttempts,
       run_at => now() + make_interval(secs => :delaySeconds)
     )`,
    { name, payload: JSON.stringify(payload), jobKey, maxAttempts, delaySeconds: delayMs / 1000 },
  );
}
