import MiniSearch from 'minisearch';

// Words that describe an item without saying what it is.
const IGNORED_TERMS = new Set(['a', 'an', 'and', 'the', 'my', 'old', 'broken', 'dead', 'used']);
const MIN_FUZZY_TERM_LENGTH = 6;

function normalizeTerm(term) {
  const lowerCaseTerm = term.toLowerCase();
  if (IGNORED_TERMS.has(lowerCaseTerm)) return null;
  return lowerCaseTerm.replace(/^(.{2,}[^s])s$/, '$1');
}

/** Returns a function that finds categories by name, brand or everyday word, best match first. */
export function createCategorySearch(categories) {
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    processTerm: normalizeTerm,
    searchOptions: { boost: { name: 3 } },
  });
  index.addAll(categories);

  // From strict to loose: every word as typed so far, any whole word, then any misspelled word.
  const strategies = [
    { combineWith: 'AND', prefix: true },
    { combineWith: 'OR' },
    { combineWith: 'OR', fuzzy: (term) => (term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : false) },
  ];

  return function searchCategories(searchText) {
    if (!searchText.split(/\s+/).some(normalizeTerm)) return categories;
    const results =
      strategies
        .map((options) => index.search(searchText, options))
        .find((matches) => matches.length > 0) ?? [];
    return results.map(({ id }) => categories.find((category) => category.id === id));
  };
}
