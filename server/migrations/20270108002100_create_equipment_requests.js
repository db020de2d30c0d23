export async function up(knex) {
  await knex.raw(`
    create table equipment_requests (
      id uuid primary key,
      -- Null once the requester's account is deleted.
      user_id uuid references users,
      request_hash text,
      org text not null check (org <> ''),
      item_type text not null check (item_type <> ''),
      qty integer not null check (qty > 0),
      purpose text not null,
      status text not null default 'submitted'
        check (status in ('submitted', 'approved', 'fulfilled', 'cancelled', 'declined')),
      staff_note text not null default '',
      created_at timestamptz not null,
      approved_at timestamptz,
      closed_at timestamptz,
      constraint equipment_requests_closed_at_matches_status
        check ((closed_at is null) = (status in ('submitted', 'approved')))
    );
    create index on equipment_requests (user_id, created_at, id);
    create index on equipment_requests (status, created_at, id);
    create index on equipment_requests (created_at, id);

    create extension if not exists pg_trgm;
    create index on equipment_requests using gin (org gin_trgm_ops, item_type gin_trgm_ops)
      with (fastupdate = off);
  `);
}

export async function down(knex) {
  await knex.raw('drop table equipment_requests');
}
