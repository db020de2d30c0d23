export function listAcceptedCategories({ database }) {
  return database('acceptedCategories')
    .orderBy(['sortOrder', 'name'])
    .select('id', 'name', 'section', 'icon', 'summary', 'status', 'note', 'keywords');
}

export async function listCategoryNames(context) {
  return (await listAcceptedCategories(context)).map(({ name }) => name);
}
