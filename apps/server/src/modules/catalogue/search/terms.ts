import type { CountryCode } from '@city-market/core/countries';
import { searchKey, searchWords, withoutArticle } from '@city-market/core/search-text';
import { shelvesMeantBy } from './shelf-words';

/** One word of a search. A listing matches it by having any of its `whole` or `starts` forms. */
export interface Term {
  word: string;
  whole: string[];
  starts: string[];
}

/** How a listing's category and subcategory appear among its words. */
export function shelfWord(shelf: string): string {
  return `#${shelf}`;
}

/** The singular of a regular plural, and for Arabic the other way too. */
function otherNumber(stem: string): string[] {
  if (stem.length < 4) return [];
  if (stem.endsWith('s')) return [stem.slice(0, -1)];
  if (stem.endsWith('ات')) return [`${stem.slice(0, -2)}ه`];
  return stem.endsWith('ه') ? [`${stem.slice(0, -1)}ات`] : [];
}

function termOf(word: string): Term {
  // A lone letter starts too many words to mean any of them: "vitamin c" is not about capsules.
  if (word.length === 1) return { word, whole: [word], starts: [] };
  const stem = withoutArticle(word);
  return {
    word,
    whole: [...otherNumber(stem), ...shelvesMeantBy(word).map(shelfWord)],
    starts: [...new Set([word, stem])],
  };
}

export function termsOf(typed: string): Term[] {
  return searchWords(typed).map(termOf);
}

/** A `tsquery` for all the terms. No word holds a quote or a backslash, so quoting is safe. */
export function wordQuery(country: CountryCode, terms: Term[]): string {
  const anyForm = ({ whole, starts }: Term): string =>
    [
      ...whole.map((form) => `'${country}${form}'`),
      ...starts.map((form) => `'${country}${form}':*`),
    ].join('|');
  return terms.map((term) => `(${anyForm(term)})`).join('&');
}

export interface SearchValues {
  /** Undefined when nothing but punctuation was typed, which no listing matches. */
  words: string | undefined;
  titleKey: string;
  /** `LIKE` patterns for a title key. */
  wholeWords: string[];
  wordStarts: string[];
}

export function wordStartPatterns(typed: string): string[] {
  return searchWords(typed).map((word) => `%${searchKey(word).trimEnd()}%`);
}

export function spelling(terms: Term[]): string {
  return terms.map((term) => term.word).join(' ');
}

export function searchValues(country: CountryCode, terms: Term[]): SearchValues {
  return {
    words: wordQuery(country, terms) || undefined,
    titleKey: searchKey(spelling(terms)),
    wholeWords: terms.map((term) => `%${searchKey(term.word)}%`),
    wordStarts: wordStartPatterns(spelling(terms)),
  };
}

const titleMatch = (grade: number): string =>
  `${grade}000 + 999 - least(octet_length(title_key), 999)`;

/** By the kind of title match, the shorter title being the closer. With no match, by rating. */
export const relevance = `CASE
  WHEN title_key = $titleKey THEN ${titleMatch(6)}
  WHEN starts_with(title_key, $titleKey) THEN ${titleMatch(5)}
  WHEN title_key LIKE ALL ($wholeWords) THEN ${titleMatch(4)}
  WHEN starts_with(title_key, rtrim($titleKey)) THEN ${titleMatch(3)}
  WHEN title_key LIKE ALL ($wordStarts) THEN ${titleMatch(2)}
  WHEN title_key LIKE ANY ($wholeWords) THEN ${titleMatch(1)}
  ELSE rating_rank / 1000000
END`;
