import type { WayOut } from '@city-market/core/api/catalogue';
import { categoryOf } from '@city-market/core/taxonomy';
import type { Database } from '../../../platform/database/connection';
import { countProducts } from '../counts/facets';
import type { Filter } from '../filter';

interface Option {
  drop: WayOut['drop'];
  applies: boolean;
  without: Partial<Filter>;
}

function singleFilters(filter: Filter): Option[] {
  const { category = [], subcategory = [], condition = [] } = filter;
  return [
    {
      drop: 'subcategory',
      applies: subcategory.length > 0,
      without: { subcategory: [], category: [...category, ...subcategory.map(categoryOf)] },
    },
    {
      drop: 'category',
      applies: category.length + subcategory.length > 0,
      without: { category: [], subcategory: [] },
    },
    { drop: 'condition', applies: condition.length > 0, without: { condition: [] } },
    {
      drop: 'price',
      applies: (filter.min ?? filter.max) !== undefined,
      without: { min: undefined, max: undefined },
    },
    { drop: 'onSale', applies: filter.onSale === true, without: { onSale: false } },
    { drop: 'city', applies: filter.city !== undefined, without: { city: undefined } },
    { drop: 'soldOut', applies: !filter.includeSoldOut, without: { includeSoldOut: true } },
  ];
}

/** Leaving the shopper's shelf changes what they look for, so it comes after the other filters. */
const isLastResort = (way: WayOut): number => Number(['category', 'soldOut'].includes(way.drop));

/** What to drop from a filter that gives nothing, and how many products that brings back. */
export async function findWaysOut(db: Database, filter: Filter): Promise<WayOut[]> {
  const tryEach = async (options: Option[]): Promise<WayOut[]> => {
    const counted = options
      .filter((option) => option.applies)
      .map(async ({ drop, without }) => ({
        drop,
        count: await countProducts(db, { ...filter, ...without }),
      }));
    return (await Promise.all(counted)).filter((way) => way.count > 0);
  };

  const options = singleFilters(filter);
  const singles = await tryEach(options);
  const narrowing = options.filter((option) => option.applies && option.drop !== 'soldOut');
  const wider = await tryEach([
    {
      drop: 'filters',
      applies: singles.length === 0 && narrowing.length > 1,
      without: narrowing.reduce((all, option) => ({ ...all, ...option.without }), {}),
    },
    { drop: 'q', applies: filter.terms !== undefined, without: { terms: undefined } },
  ]);
  singles.sort((a, b) => isLastResort(a) - isLastResort(b) || b.count - a.count);
  return [...singles, ...wider];
}
