// An owner is `{ userId, installationHash }`; either may be null. A table of owned records has the
// columns user_id and installation_hash.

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

/** Returns the key under which an owner's requests are rate limited. */
export function getOwnerKey({ userId, installationHash }) {
  return userId ?? installationHash;
}
