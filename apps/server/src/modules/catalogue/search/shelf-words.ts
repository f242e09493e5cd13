import { searchWords, withoutArticle } from '@city-market/core/search-text';
import { shelfSynonyms } from '@city-market/core/shelf-synonyms';
import { categoryIds, shelfName, subcategoryIds, type ShelfId } from '@city-market/core/taxonomy';

/** The start of a name shorter than this is too often another word: "car" is not "care". */
const shortestStart = 4;

function wordsOf(shelf: ShelfId): string[] {
  const { ar, en } = shelfName(shelf);
  // Arabic writes "and" as the first letter of the next word.
  const names = `${ar.replaceAll(' و', ' ')} ${en} ${shelfSynonyms[shelf] ?? ''}`;
  return searchWords(names).map(withoutArticle);
}

const shelfWords = [...categoryIds, ...subcategoryIds].flatMap((shelf) =>
  wordsOf(shelf).map((word) => ({ word, shelf })),
);

function shelvesBy(keysOf: (word: string) => string[]): (typed: string) => ShelfId[] {
  const shelves = new Map<string, Set<ShelfId>>();
  for (const { word, shelf } of shelfWords) {
    for (const key of keysOf(word))
      shelves.set(key, (shelves.get(key) ?? new Set<ShelfId>()).add(shelf));
  }
  return (typed) => [...(shelves.get(withoutArticle(typed)) ?? [])];
}

function startsOf(word: string, shortest: number): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1)).filter(
    (start) => start.length >= shortest || start === word,
  );
}

/** The shelves with this folded word in a name or a synonym, in either language. */
export const shelvesCalled = shelvesBy((word) => [word]);

/** The same, for a word that may lack its ending: "phone", "elect". */
export const shelvesMeantBy = shelvesBy((word) => startsOf(word, shortestStart));

/** The same, for a word that is still being typed. */
export const shelvesStartingWith = shelvesBy((word) => startsOf(word, 1));
