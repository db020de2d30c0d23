export async function up(knex) {
  await knex.raw(`
    create extension if not exists pg_trgm;

    create index users_by_name on users (lower(display_name), id) where deleted_at is null;
    create index users_staff on users (account_status) where role = 'staff';
    create index users_search on users using gin (display_name gin_trgm_ops, email gin_trgm_ops)
      with (fastupdate = off);
    create index applications_search on applications
      using gin (display_name gin_trgm_ops, email gin_trgm_ops) with (fastupdate = off);
  `);
}

export async function down(knex) {
  await knex.raw('drop index users_by_name, users_staff, users_search, applications_search');
}
