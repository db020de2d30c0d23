import { Problem } from '../../http/problems.js';
import { matchSearch } from '../lists/filters.js';

const CATEGORY_NAME_TAKEN = {
  status: 409,
  code: 'category_name_taken',
  title: 'Another category has this name.',
};
const LAST_CATEGORY = {
  status: 409,
  code: 'last_category',
  title: 'Receipts need at least one category, so this one cannot be deleted.',
};

export function selectCategories({ database }, { q, section }) {
  return database('acceptedCategories')
    .where(section ? { section } : {})
    .where(matchSearch(['name', database.raw("array_to_string(keywords, ' ')")], q))
    .orderBy(['sortOrder', 'name']);
}

export function findCategory({ database }, id) {
  return database('acceptedCategories').where({ id }).first();
}

export function listCategorySections({ database }) {
  return database('acceptedCategories').groupBy('section').orderBy('section').pluck('section');
}

/** Inserts the category, or updates it when `id` is given. Returns its id. */
export async function saveCategory({ database }, category) {
  try {
    const [{ id }] = await database('acceptedCategories')
      .insert(category)
      .onConflict('id')
      .merge()
      .returning('id');
    return id;
  } catch (error) {
    if (error.constraint !== 'accepted_categories_name_key') throw error;
    throw new Problem(CATEGORY_NAME_TAKEN, `name must be unique; received "${category.name}"`);
  }
}

/** Call it in a transaction, which holds the lock that keeps the last category. */
export async function deleteCategory({ database }, id) {
  const ids = await database('acceptedCategories').orderBy('id').forUpdate().pluck('id');
  if (ids.length === 1) throw new Problem(LAST_CATEGORY, `category ${id} is the only one`);
  await database('acceptedCategories').where({ id }).delete();
}
