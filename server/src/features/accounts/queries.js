/** Builds a query for the accounts that are not deleted. */
export function selectUsers({ database }) {
  return database('users').whereNull('deletedAt');
}

export function findUser(context, id) {
  return selectUsers(context).where({ id }).first();
}

/** Like `findUser`, and blocks other changes to the row until `transaction` ends. */
export function lockUser(transaction, id) {
  return findUser(transaction, id).forNoKeyUpdate();
}

/** `email` must be normalized. */
export function findUserByEmail(context, email) {
  return selectUsers(context).where({ email }).first();
}

/** Returns the new rows, leaving out each user whose e-mail address has an account. */
export function insertUsers({ database }, users) {
  return database('users').insert(users).onConflict('email').ignore().returning('*');
}

/** Returns the updated row, or undefined if no account matches `conditions`. */
export async function updateUser(context, conditions, changes) {
  const [row] = await selectUsers(context).where(conditions).update(changes).returning('*');
  return row;
}

export function listActiveStaffIds(context) {
  return selectUsers(context).where({ role: 'staff', accountStatus: 'active' }).pluck('id');
}
