// A paged list is the cached data of usePagedQuery: `{ pages: [{ items }], pageParams }`.

export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

export function findPagedItem(list, id) {
  return flattenPages(list).find((item) => item.id === id);
}

export function prependPagedItem(list, newItem) {
  const [firstPage, ...laterPages] = list.pages;
  return {
    ...list,
    pages: [{ ...firstPage, items: [newItem, ...firstPage.items] }, ...laterPages],
  };
}

export function replacePagedItem(list, newItem) {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === newItem.id ? newItem : item)),
  }));
  return { ...list, pages };
}
