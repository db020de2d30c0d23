export async function up(knex) {
  await knex.raw(`
    -- Holds a file between its preview and its import.
    create table import_uploads (
      id uuid primary key default gen_random_uuid(),
      importer_key text not null,
      file_name text not null,
      content bytea not null,
      created_at timestamptz not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table import_uploads');
}
