import { withoutArticle } from '@city-market/core/search-text';
import type { Database } from '../../../platform/database/connection';
import { statement } from '../../../platform/database/statement';
import type { Filter } from '../filter';
import { shelvesCalled } from './shelf-words';
import { shelfWord, wordQuery, type Term } from './terms';

type Scope = Pick<Filter, 'country' | 'sellerId'>;

const mostTerms = 8;
const sampleSize = 50;

/** Words with digits are never corrected: an A15 is not an A16, nor 50mg 500mg. */
const scripts = [
  { words: /^[a-z]{4,20}$/, alphabet: [...'abcdefghijklmnopqrstuvwxyz'] },
  { words: /^[ء-ي]{4,20}$/, alphabet: [...'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي'] },
];

/** Every word that is one letter dropped, added, replaced or swapped away. */
function slipsOf(word: string): string[] {
  const alphabet = scripts.find((script) => script.words.test(word))?.alphabet;
  if (!alphabet) return [];
  const stem = withoutArticle(word);
  const slips = new Set<string>();
  for (let at = 0; at <= stem.length; at++) {
    const [head, tail] = [stem.slice(0, at), stem.slice(at)];
    slips.add(head + tail.slice(1));
    slips.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet)
      slips.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  return [...slips].filter((slip) => slip.length > 2);
}

const formsOf = (word: string): string[] => [word, ...shelvesCalled(word).map(shelfWord)];

const sampleWords = statement<{ words: string; sellerId?: string }, { words: string[] }>(
  { words: 'tsquery', sellerId: 'uuid' },
  `WITH matched AS MATERIALIZED (
     SELECT words FROM listings
     WHERE words @@ $words AND ($sellerId IS NULL OR seller_id = $sellerId)
   )
   SELECT to_json(tsvector_to_array(words)) AS words FROM matched LIMIT ${sampleSize}`,
);

/** The words of some listings that match, a set for each. */
async function sample(db: Database, scope: Scope, terms: Term[]): Promise<Set<string>[]> {
  const rows = await sampleWords(db, { ...scope, words: wordQuery(scope.country, terms) });
  return rows.map((row) => new Set(row.words.map((word) => word.slice(scope.country.length))));
}

/** A term for the slips of `word` that occur beside the earlier terms, named after the commonest. */
async function correctWord(
  db: Database,
  scope: Scope,
  earlier: Term[],
  word: string,
): Promise<Term | undefined> {
  const slips = slipsOf(word).map((slip) => ({ slip, forms: formsOf(slip) }));
  if (slips.length === 0) return undefined;
  const anySlip = { word, whole: slips.flatMap(({ forms }) => forms), starts: [] };
  const listings = await sample(db, scope, [...earlier, anySlip]);

  const uses = (forms: string[]): number =>
    listings.filter((words) => forms.some((form) => words.has(form))).length;
  const used = slips
    .filter(({ forms }) => uses(forms) > 0)
    .sort((first, second) => uses(second.forms) - uses(first.forms));
  return used[0] && { word: used[0].slip, whole: used.flatMap(({ forms }) => forms), starts: [] };
}

/**
 * For a search that matches no listing: the same words, each kept if it still matches something
 * with those before it and otherwise allowed one slip. Undefined when that finds nothing either.
 */
export async function correctSpelling(
  db: Database,
  scope: Scope,
  terms: Term[],
): Promise<Term[] | undefined> {
  if (terms.length === 0 || terms.length > mostTerms) return undefined;
  const corrected: Term[] = [];
  for (const term of terms) {
    const asTyped = await sample(db, scope, [...corrected, term]);
    const next = asTyped.length > 0 ? term : await correctWord(db, scope, corrected, term.word);
    if (!next) return undefined;
    corrected.push(next);
  }
  return corrected;
}
