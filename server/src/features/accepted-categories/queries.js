export function listAcceptedCategories({ database }) {
  return database('acceptedCategories')
    .orderBy(['sortOrder', 'name'])
    .select('id', 'name', 'section', 'icon', 'summary', 'status', 'note', 'keywords');
}
