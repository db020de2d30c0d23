import { addDaysToLocalDate, getInstant, isLocalDate } from '@respruce/rules';

const SEARCH_MAX_LENGTH = 100;

export function getQueryText(request, name) {
  const value = request.query[name];
  return typeof value === 'string' ? value.trim() : '';
}

function readDateRange(request) {
  const from = getQueryText(request, 'from');
  const to = getQueryText(request, 'to');
  if ([from, to].some((date) => date && !isLocalDate(date))) {
    return { from: '', to: '', error: 'One of the dates is not a real date, so neither is used.' };
  }
  if (from && to && from > to) return { from, to, error: 'The first date is after the last date.' };
  return { from, to };
}

/**
 * Reads `q`, `from`, `to` and one value per key of `choices` from the query string. An absent or
 * unknown value is "". Each choice is an array of values or a `{ value: label }` object.
 */
export function readFilters(request, choices = {}) {
  const filters = {
    q: getQueryText(request, 'q').slice(0, SEARCH_MAX_LENGTH),
    ...readDateRange(request),
  };
  for (const [name, options] of Object.entries(choices)) {
    const value = getQueryText(request, name);
    const values = Array.isArray(options) ? options : Object.keys(options);
    filters[name] = values.includes(value) ? value : '';
  }
  return filters;
}

// A trigram index can find one or two characters only at the start of a word.
function buildLikePatterns(word) {
  const text = word.replace(/[\\%_]/g, '\\$&');
  return word.length < 3 ? [`${text}%`, `% ${text}%`] : [`%${text}%`];
}

/** Returns a knex `where` callback that requires each word of `searchText` in one of `columns`. */
export function matchSearch(columns, searchText) {
  return (builder) => {
    for (const word of searchText.split(/\s+/).filter(Boolean)) {
      builder.where((alternatives) => {
        for (const pattern of buildLikePatterns(word)) {
          for (const column of columns) alternatives.orWhereILike(column, pattern);
        }
      });
    }
  };
}

/** Returns a knex `where` callback for a `date` column. Both ends are inclusive and optional. */
export function matchDateRange(column, { from, to }) {
  return (builder) => {
    if (from) builder.where(column, '>=', from);
    if (to) builder.where(column, '<=', to);
  };
}

/** Like `matchDateRange`, for a `timestamptz` column and days in the organization's timezone. */
export function matchInstantRange(column, { from, to }) {
  return (builder) => {
    if (from) builder.where(column, '>=', getInstant(from));
    if (to) builder.where(column, '<', getInstant(addDaysToLocalDate(to, 1)));
  };
}
