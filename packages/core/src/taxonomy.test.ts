import { expect, test } from 'vitest';
import { categoryIds, chosenShelves, shelfName, subcategoriesOf, subcategoryIds } from './taxonomy';

const shelves = [...categoryIds, ...subcategoryIds];

test.each(categoryIds)('%s has five to ten subcategories', (category) => {
  expect(subcategoriesOf(category).length).toBeGreaterThanOrEqual(5);
  expect(subcategoriesOf(category).length).toBeLessThanOrEqual(10);
});

test('no two shelves share an id or a name', () => {
  const names = shelves.flatMap((shelf) => [shelfName(shelf).ar, shelfName(shelf).en]);
  expect(new Set(shelves).size).toBe(shelves.length);
  expect(new Set(names).size).toBe(names.length);
});

test('a subcategory narrows only its own category', () => {
  expect(chosenShelves(['electronics', 'fashion'], ['phones'])).toEqual(['fashion', 'phones']);
  expect(chosenShelves(['fashion'], ['phones', 'phones'])).toEqual(['fashion', 'phones']);
  expect(chosenShelves()).toEqual([]);
});
