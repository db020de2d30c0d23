export async function insertRow({ database }, table, columns) {
  const [row] = await database(table).insert(columns).returning('*');
  return row;
}
