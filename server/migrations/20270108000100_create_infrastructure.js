export async function up(knex) {
  await knex.raw(`
    -- rate-limiter-flexible dictates these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table files (
      id uuid primary key default gen_random_uuid(),
      content_type text not null,
      content bytea not null,
      is_public boolean not null default false,
      created_at timestamptz not null
    );

    create table downloads (
      token_hash text primary key,
      file_name text not null,
      content_type text not null,
      content bytea not null,
      expires_at timestamptz not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table downloads, files, rate_limits');
}
