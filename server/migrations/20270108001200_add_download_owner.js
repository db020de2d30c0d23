export async function up(knex) {
  await knex.raw('alter table downloads add column user_id uuid references users');
}

export async function down(knex) {
  await knex.raw('alter table downloads drop column user_id');
}
