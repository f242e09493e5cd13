import { categoryIds, type ConditionId, type ShelfId } from '@city-market/core/taxonomy';
import { filterColumns, passes, where, type Source } from '../filter';

// A search or a seller's page counts its candidates one by one. A whole country is counted from
// `listing_counts`, corrected by the loose rows. The same key may come twice: the caller adds up.

const everyCategory = `'{${categoryIds.join(',')}}'::text[]`;
const chosenCity = `city = coalesce($city, '')`;
const chosenShelves = `shelf = ANY (coalesce($shelves, '{""}'))`;

const summaries = (...conditions: string[]): string =>
  `listing_counts WHERE country = $country AND ${conditions.join(' AND ')}`;

const runningTotalAt = (bucket: string): string =>
  `coalesce(running[least(${bucket} - first_bucket + 1, cardinality(running))], 0)`;
const inBuckets = `${runningTotalAt('$lastBucket')} - ${runningTotalAt('$bucketBefore')}`;

/**
 * The rows in the price range that are counted one by one, each with its weight `n`. For a country
 * those are the changes not folded in yet, and the slivers by which whole buckets miss the range.
 */
function looseRows(source: Source, categories: string, condition: string): string {
  if (source !== 'country') {
    return `(SELECT *, 1 AS n FROM candidates WHERE ${where.price} AND ${condition}) loose`;
  }
  return `(
    SELECT ${filterColumns}, delta AS n FROM listing_changes
    WHERE country = $country AND price BETWEEN $bucketsMin AND $bucketsMax AND ${condition}
    UNION ALL
    SELECT listing.*, n FROM unnest($sliverMins, $sliverMaxes, $sliverWeights) sliver (low, high, n),
      LATERAL (
        SELECT ${filterColumns} FROM listings
        WHERE country = $country AND category = ANY (${categories})
          AND price BETWEEN low AND high AND ${condition} OFFSET 0
      ) listing
  ) loose`;
}

export type ShelfCounts = [shelf: ShelfId | null, count: number][] | null;

/** SQL for the `ShelfCounts` under every filter but the shelves. */
export function shelfCounts(source: Source): string {
  const loose = `SELECT unnest(ARRAY[category, subcategory]) AS shelf, sum(n) AS n
    FROM ${looseRows(source, everyCategory, passes(where.terms, where.city))}
    GROUP BY category, subcategory`;
  const summarised = `UNION ALL SELECT shelf, sum(${inBuckets})
    FROM ${summaries(chosenCity, `shelf <> ''`, where.terms)} GROUP BY shelf`;
  return `(SELECT json_agg(json_build_array(shelf, n))
           FROM (${loose} ${source === 'country' ? summarised : ''}) counts)`;
}

export type CellCount = [
  city: string,
  condition: ConditionId,
  onSale: boolean,
  inStock: boolean,
  count: number,
];

/** SQL for the `CellCount`s under the shelves and the price. The other four counts add these up. */
export function cellCounts(source: Source): string {
  const cell = 'city, condition, on_sale, in_stock';
  const loose = `SELECT ${cell}, n FROM ${looseRows(source, '$categories', passes(where.shelf))}`;
  const summarised = `UNION ALL SELECT ${cell}, ${inBuckets}
    FROM ${summaries(chosenShelves, `city <> ''`)}`;
  return `(SELECT json_agg(json_build_array(${cell}, n)) FROM (
    SELECT ${cell}, sum(n) AS n FROM (${loose} ${source === 'country' ? summarised : ''}) weights
    GROUP BY ${cell} HAVING sum(n) > 0
  ) counts)`;
}

const passesAllButPrice = passes(where.terms, where.city, where.shelf);

/** The first price along the index, starting where the summaries say that prices begin. */
function extremePrice(extreme: 'min' | 'max'): string {
  const [within, direction] = extreme === 'min' ? ['>= lowest', 'ASC'] : ['<= highest', 'DESC'];
  return `(SELECT ${extreme}(price) FROM unnest($categories) walked (id), LATERAL (
    SELECT price FROM listings
    WHERE country = $country AND category = walked.id AND price ${within} AND ${passesAllButPrice}
    ORDER BY price ${direction} LIMIT 1
  ) first)`;
}

/** SQL for the `PriceCounts` under every filter but the price. */
export function priceCounts(source: Source): string {
  if (source !== 'country') {
    return `(SELECT json_build_object(
      'cheapest', min(price), 'dearest', max(price), 'prices', json_agg(ARRAY[price, n])
    ) FROM (
      SELECT price, count(*) AS n FROM candidates WHERE ${passesAllButPrice} GROUP BY price
    ) priced)`;
  }
  return `(SELECT json_build_object(
    'cheapest', ${extremePrice('min')}, 'dearest', ${extremePrice('max')},
    'prices', prices, 'summaries', summaries
  ) FROM (
    SELECT least(summarised.lowest, unfolded.lowest) AS lowest,
      greatest(summarised.highest, unfolded.highest) AS highest, prices, summaries
    FROM (
      SELECT min(lowest) AS lowest, max(highest) AS highest,
        json_agg(json_build_object('firstBucket', first_bucket, 'running', running)) AS summaries
      FROM ${summaries(chosenCity, chosenShelves, where.terms)}
    ) summarised, (
      SELECT min(price) AS lowest, max(price) AS highest, json_agg(ARRAY[price, delta]) AS prices
      FROM listing_changes WHERE country = $country AND ${passesAllButPrice}
    ) unfolded
  ) bounds)`;
}
