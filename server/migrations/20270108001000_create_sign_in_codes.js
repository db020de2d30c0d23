export async function up(knex) {
  await knex.raw(`
    create table sign_in_codes (
      user_id uuid primary key references users,
      code_hash text not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );

    alter table sessions add column sign_in_method text not null default 'password'
      check (sign_in_method in ('password', 'code'));
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table sessions drop column sign_in_method;
    drop table sign_in_codes;
  `);
}
