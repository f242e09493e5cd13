import type { Product, Suggestions } from '@city-market/core/api/catalogue';
import type { CountryCode } from '@city-market/core/countries';
import { categoryOf, isSubcategory } from '@city-market/core/taxonomy';
import type { Database } from '../../../platform/database/connection';
import { statement } from '../../../platform/database/statement';
import { cardOf, type CardRow } from '../cards';
import { countShelves } from '../counts/facets';
import { filterTypes } from '../filter';
import { topProducts } from '../list/list-products';
import { storesNamed } from '../stores';
import { shelvesStartingWith } from './shelf-words';
import { correctSpelling } from './spelling';
import { relevance, searchValues, termsOf, wordQuery, type SearchValues, type Term } from './terms';

const productsShown = 6;
const shelvesShown = 3;
/** Two letters can start thousands of titles. Ranking this many is enough for a hint. */
const titlesRanked = 200;

const byTitle = statement<SearchValues, CardRow>(
  filterTypes,
  `WITH matched AS MATERIALIZED (
     SELECT product_id, title_key, rating_rank FROM listings
     WHERE words @@ $words AND coalesce(in_stock AND title_key LIKE ALL ($wordStarts), false)
   )
   SELECT ${cardOf('best.product_id')} AS card FROM (
     SELECT product_id, ${relevance} AS fit FROM (SELECT * FROM matched LIMIT ${titlesRanked}) few
     ORDER BY fit DESC, product_id DESC LIMIT ${productsShown}
   ) best ORDER BY fit DESC, product_id DESC`,
);

/** Titles with the typed words; failing that, whatever the search itself would find. */
async function suggestProducts(
  db: Database,
  country: CountryCode,
  terms: Term[],
): Promise<Product[]> {
  // A lone letter is a word just begun: the title pattern checks it, and the index does not.
  const indexed = terms.filter((term) => term.word.length > 1);
  if (indexed.length === 0) return [];
  const words = wordQuery(country, indexed);
  const titled = await byTitle(db, { ...searchValues(country, terms), words });
  if (titled.length > 0) return titled.map((row) => row.card);

  const corrected = await correctSpelling(db, { country }, indexed);
  return corrected ? topProducts(db, { country, terms: corrected }, productsShown) : [];
}

async function suggestShelves(
  db: Database,
  country: CountryCode,
  terms: Term[],
): Promise<Suggestions['categories']> {
  const named = terms
    .map((term) => shelvesStartingWith(term.word))
    .reduce((common, shelves) => common.filter((shelf) => shelves.includes(shelf)));
  if (named.length === 0) return [];

  const counts = await countShelves(db, { country });
  return named
    .map((shelf) => ({
      category: categoryOf(shelf),
      subcategory: isSubcategory(shelf) ? shelf : null,
      count: counts.get(shelf) ?? 0,
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, shelvesShown);
}

export async function suggest(
  db: Database,
  country: CountryCode,
  typed: string,
): Promise<Suggestions> {
  const terms = termsOf(typed);
  if (terms.length === 0) return { products: [], categories: [], stores: [] };
  const [products, categories, stores] = await Promise.all([
    suggestProducts(db, country, terms),
    suggestShelves(db, country, terms),
    storesNamed(db, { country }, typed),
  ]);
  return { products, categories, stores };
}
