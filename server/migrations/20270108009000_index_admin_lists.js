export async function up(knex) {
  await knex.raw(`
    create index documents_void on documents (issue_date, serial_number)
      where voided_at is not null;
    create index users_picker_order on users (display_name, id) where deleted_at is null;
  `);
}

export async function down(knex) {
  await knex.raw('drop index documents_void, users_picker_order');
}
