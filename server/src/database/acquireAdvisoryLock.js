/** Waits for the PostgreSQL advisory lock `lockName`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction, lockName) {
  await transaction.database.raw('select pg_advisory_xact_lock(hashtext(?))', [lockName]);
}
