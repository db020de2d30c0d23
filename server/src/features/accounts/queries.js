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

/** Returns the new row, or undefined if an account has this e-mail address. */
export async function insertUser({ database }, user) {
  const [row] = await database('users').insert(user).onConflict('email').ignore().returning('*');
  return row;
}

/** Returns the updated row, or undefined if no account matches `conditions`. */
export async function updateUser(context, conditions, changes) {
  const [row] = await selectUsers(context).where(conditions).update(changes).returning('*');
  return row;
}

export function listActiveStaffIds(context) {
  return selectUsers(context).where({ role: 'staff', accountStatus: 'active' }).pluck('id');
}
