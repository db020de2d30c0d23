export async function up(knex) {
  await knex.raw('alter table locations add column deactivated_at timestamptz');
}

export async function down(knex) {
  await knex.raw('alter table locations drop column deactivated_at');
}
