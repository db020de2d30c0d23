export async function up(knex) {
  await knex.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      display_name text not null check (display_name <> ''),
      email text unique check (email = lower(email)),
      role text check (role in ('volunteer', 'member', 'staff')),
      account_status text check (account_status in ('active', 'closed')),
      badge_code text unique,
      password_hash text,
      photo_file_id uuid references files on delete set null,
      created_at timestamptz,
      deleted_at timestamptz,
      -- A deleted account keeps only its id and name, which its shifts refer to.
      constraint users_profile_matches_deletion check (
        case when deleted_at is null
          then num_nulls(email, role, account_status, badge_code, created_at) = 0
          else num_nonnulls(email, role, account_status, badge_code, created_at, password_hash,
            photo_file_id) = 0
        end
      )
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table sessions, users');
}
