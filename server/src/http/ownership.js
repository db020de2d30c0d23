// An owner is `{ userId, installationHash }`; either may be null. A table of owned records has the
// columns user_id and installation_hash.
import { hashToken } from '../secrets.js';
import { ID_CONFLICT, Problem } from './problems.js';

/** A signed-in user's record belongs to the user alone, and a guest's to the installation. */
export function getOwnerColumns({ userId, installationHash }) {
  return userId ? { userId, installationHash: null } : { userId: null, installationHash };
}

/** Returns a knex `where` callback for the user's records plus the installation's guest records. */
export function matchOwner({ userId, installationHash }) {
  return (builder) =>
    builder.whereRaw('user_id = ? or installation_hash = ?', [userId, installationHash]);
}

export function isOwnedBy(record, { userId, installationHash }) {
  if (record.userId) return record.userId === userId;
  return Boolean(installationHash) && record.installationHash === installationHash;
}

function sortKeys(_key, value) {
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Returns a digest of a request body that does not depend on the order of its keys. */
export function hashRequestBody(body) {
  return hashToken(JSON.stringify(body, sortKeys));
}

/** Throws id_conflict unless `owner` created `record` from the same `body`. */
export function assertSameRequest(record, owner, body) {
  if (!isOwnedBy(record, owner) || record.requestHash !== hashRequestBody(body)) {
    throw new Problem(ID_CONFLICT, `id ${record.id} was used with another owner or body`);
  }
}
