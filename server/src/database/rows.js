/** Returns the new row, or undefined if `table` already has a row with this `id`. */
export async function insertRowIfAbsent({ database }, table, columns) {
  const [row] = await database(table).insert(columns).onConflict('id').ignore().returning('*');
  return row;
}

/** Returns the updated row, or undefined if no row of `table` matches `conditions`. */
export async function updateRow({ database }, table, conditions, changes) {
  const [row] = await database(table).where(conditions).update(changes).returning('*');
  return row;
}
