import { foldText, runsOf, searchKey, searchWords } from '@city-market/core/search-text';
import { withoutArticle } from '@city-market/core/search-text';

const isNumber = (run: string): boolean => /^\p{N}/u.test(run);

/** Model numbers and sizes written closed up: "A 15" gives `a15`, and "128 GB" gives `128gb`. */
function closedUp(runs: string[]): string[] {
  return runs.flatMap((run, index) => {
    const next = runs[index + 1];
    return next !== undefined && isNumber(run) !== isNumber(next) ? run + next : [];
  });
}

/** "Wi-Fi" gives `wifi`. */
function unhyphenated(folded: string): string[] {
  const compounds = folded.match(/\p{L}{1,20}(?:[.-]\p{L}{1,20})+/gu) ?? [];
  return compounds.map((compound) => compound.replace(/[.-]/g, ''));
}

/** Every form in which a shopper might type a word of the text. */
function formsIn(text: string): string[] {
  const folded = foldText(text);
  const runs = runsOf(folded);
  const words = searchWords(
    [folded, ...runs, ...closedUp(runs), ...unhyphenated(folded)].join(' '),
  );
  return [...words, ...words.map(withoutArticle)];
}

/** The columns that make a product findable, saved whenever its text is. */
export function searchColumns(product: { title: string; description: string }): {
  titleKey: string;
  searchWords: string[];
} {
  return {
    titleKey: searchKey(product.title),
    searchWords: [...new Set([...formsIn(product.title), ...formsIn(product.description)])],
  };
}
