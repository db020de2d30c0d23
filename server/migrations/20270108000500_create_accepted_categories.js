import { readFile } from 'node:fs/promises';

export async function up(knex) {
  await knex.raw(`
    create table accepted_categories (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      section text not null,
      icon text not null default 'devices',
      summary text not null default '',
      status text not null check (status in ('accepted', 'accepted_note')),
      note text not null default '',
      keywords text[] not null default '{}',
      sort_order integer not null default 1000,
      constraint accepted_categories_note_required check (status = 'accepted' or note <> '')
    );
    create unique index accepted_categories_name_key on accepted_categories (lower(name));
  `);

  const dataUrl = new URL('./data/accepted-categories.json', import.meta.url);
  const starterCategories = JSON.parse(await readFile(dataUrl, 'utf8'));
  await knex('accepted_categories').insert(
    starterCategories.map((category, index) => ({
      ...category,
      status: category.note ? 'accepted_note' : 'accepted',
      sort_order: index,
    })),
  );
}

export async function down(knex) {
  await knex.raw('drop table accepted_categories');
}
