/** Returns the names of the tables, the job queue's included, that have `text` in any row. */
export async function findTablesContaining({ database }, text) {
  const { rows: tables } = await database.raw(`
    select schemaname as schema_name, tablename as table_name from pg_tables
    where schemaname in ('public', 'graphile_worker') order by tablename
  `);
  const tableNames = [];
  for (const { schemaName, tableName } of tables) {
    const { rowCount } = await database.raw(
      'select from ??.?? as record where strpos(record::text, ?) > 0',
      [schemaName, tableName, text],
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}
