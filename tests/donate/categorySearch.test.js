import STARTER_CATEGORIES from '../../server/migrations/data/accepted-categories.json';
import { createCategorySearch } from '../../utils/categorySearch';

const searchCategories = createCategorySearch(
  STARTER_CATEGORIES.map((category, id) => ({ id, ...category })),
);

describe('category search', () => {
  it.each([
    ['iPad', 'Tablets and e-readers'],
    ['Xbox', 'Game consoles'],
    ['charger', 'Cables and chargers'],
    ['old broken MacBooks', 'Laptops'],
    ['prin', 'Printers'],
    ['labtop', 'Laptops'],
    ['tv', 'TVs'],
    ['iPhone 12', 'Phones'],
  ])('ranks first for "%s": %s', (searchText, expectedName) => {
    expect(searchCategories(searchText)[0].name).toBe(expectedName);
  });

  it.each([
    'mattress',
    'refrigerator',
    'paint',
    'washing machine',
    'coffee table',
    'air conditioner',
  ])('finds nothing for "%s"', (searchText) => {
    expect(searchCategories(searchText)).toEqual([]);
  });
});
