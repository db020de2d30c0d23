import MiniSearch from 'minisearch';

// Words that describe an item without saying what it is.
const IGNORED_TERMS = new Set(
  'a an and the my old broken dead used air max one plus pro series'.split(' '),
);
const FUZZY_OPTIONS = { fuzzy: (term) => (term.length >= 6 ? 1 : false) };

function removePluralSuffix(term) {
  return term.replace(/^(.{2,}[^s])s$/, '$1');
}

function normalizeTerm(term) {
  const lowerCaseTerm = term.toLowerCase();
  if (IGNORED_TERMS.has(lowerCaseTerm) || /^\d+$/.test(term)) return null;
  return removePluralSuffix(lowerCaseTerm);
}

function listSearchWords(searchText) {
  return searchText.split(/\s+/).filter(normalizeTerm);
}

/** Returns a function that finds categories by name, brand or everyday word, best match first. */
export function createCategorySearch(categories) {
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    processTerm: normalizeTerm,
    searchOptions: { boost: { name: 3 } },
  });
  index.addAll(categories);

  function findMatches(searchText) {
    const exactMatches = index.search(searchText, { combineWith: 'AND', prefix: true });
    if (exactMatches.length > 0) return exactMatches;

    // "Dell printer" has words from two categories, but "washing machine" is not a fax machine.
    const words = listSearchWords(searchText);
    const isEveryWordKnown = words.every((word) => index.search(word, FUZZY_OPTIONS).length > 0);
    return isEveryWordKnown ? index.search(searchText, FUZZY_OPTIONS) : [];
  }

  return function searchCategories(searchText) {
    if (listSearchWords(searchText).length === 0) return categories;
    return findMatches(searchText).map(({ id }) =>
      categories.find((category) => category.id === id),
    );
  };
}
