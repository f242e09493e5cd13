import { categoryOf, isSubcategory, type ShelfId } from '@city-market/core/taxonomy';
import { router } from 'expo-router';

/** `city` carries Home's choice along, so the page holds as many products as the tile said. */
export function openShelf(shelf: ShelfId, city?: string): void {
  router.push({
    pathname: '/category/[id]',
    params: {
      id: categoryOf(shelf),
      ...(isSubcategory(shelf) && { subcategory: shelf }),
      ...(city && { city }),
    },
  });
}
