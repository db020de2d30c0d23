import { useMemo, useState } from 'react';
import { createCategorySearch } from '../utils/categorySearch';

const SECTION_TINTS = ['green', 'blue', 'violet', 'copper'];

/** Returns `sections` as `[{ title, tint, categories }]`: every section, or the search's matches. */
export function useCategorySearch(categories) {
  const [searchText, setSearchText] = useState('');
  const searchCategories = useMemo(() => createCategorySearch(categories ?? []), [categories]);
  const matches = searchCategories(searchText);

  const allTitles = [...new Set(categories?.map((category) => category.section))];
  const sections = [...new Set(matches.map((category) => category.section))].map((title) => ({
    title,
    tint: SECTION_TINTS[allTitles.indexOf(title) % SECTION_TINTS.length],
    categories: matches.filter((category) => category.section === title),
  }));

  return { searchText, setSearchText, sections };
}
