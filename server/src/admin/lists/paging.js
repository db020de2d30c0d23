import { getQueryText } from './filters.js';

export const PAGE_SIZE = 25;

function readPageNumber(request) {
  const text = getQueryText(request, 'page');
  return /^[1-9]\d{0,5}$/.test(text) ? Number(text) : 1;
}

/**
 * Runs an ordered knex query for the page that the query string names. It reads one extra row
 * instead of counting, so that its cost does not depend on the size of the table.
 */
export async function fetchListPage(request, query) {
  const number = readPageNumber(request);
  const rows = await query.limit(PAGE_SIZE + 1).offset((number - 1) * PAGE_SIZE);
  const buildUrl = (page) => `?${new URLSearchParams({ ...request.query, page })}`;
  return {
    items: rows.slice(0, PAGE_SIZE),
    number,
    previousUrl: number > 1 ? buildUrl(number - 1) : null,
    nextUrl: rows.length > PAGE_SIZE ? buildUrl(number + 1) : null,
    isFiltered: Object.values(request.query).some(Boolean),
  };
}
