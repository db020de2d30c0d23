export async function up(knex) {
  await knex.raw(`
    create table applications (
      id uuid primary key,
      request_hash text not null,
      display_name text not null check (display_name <> ''),
      email text not null check (email = lower(email)),
      role text not null check (role in ('volunteer', 'member')),
      message text not null default '',
      status text not null default 'submitted'
        check (status in ('submitted', 'approved', 'declined')),
      decline_reason text,
      created_at timestamptz not null,
      decided_at timestamptz,
      constraint applications_decision_has_time check ((status = 'submitted') = (decided_at is null))
    );
    create index on applications (status, created_at);
    create index on applications (email);
  `);
}

export async function down(knex) {
  await knex.raw('drop table applications');
}
