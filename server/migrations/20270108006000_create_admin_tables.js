export async function up(knex) {
  await knex.raw(`
    -- connect-pg-simple dictates these columns.
    create table admin_sessions (
      sid text primary key,
      sess json not null,
      expire timestamptz not null
    );

    create table audit_entries (
      id bigint generated always as identity primary key,
      actor_id uuid not null references users,
      section text not null,
      summary text not null,
      note text,
      path text not null,
      created_at timestamptz not null
    );
    create index on audit_entries (created_at, id);
    create index on audit_entries (section, created_at, id);
    create index on audit_entries (path, id);
    create index on audit_entries using gin (summary gin_trgm_ops) with (fastupdate = off);

    create index receipts_by_date on receipts (donation_date, serial_number);
    create index receipts_by_source on receipts (source, donation_date, serial_number);
    create index receipts_void on receipts (donation_date, serial_number)
      where voided_at is not null;
    create index receipts_unsent on receipts (email_status, donation_date, serial_number)
      where email_status <> 'sent' and voided_at is null;
    create index receipts_search on receipts using gin (donor_name gin_trgm_ops, email gin_trgm_ops)
      with (fastupdate = off);

    create index pickups_wanting_certificate on pickups (completed_date) where wants_certificate;
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table audit_entries, admin_sessions;
    drop index receipts_by_date, receipts_by_source, receipts_void, receipts_unsent, receipts_search;
    drop index pickups_wanting_certificate;
  `);
}
