/** Characters that people type for one another, and that Unicode decomposition leaves apart. */
const sameLetter: Readonly<Record<string, string>> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  گ: 'ك',
  ڤ: 'ف',
  ڨ: 'ق',
  پ: 'ب',
  چ: 'ج',
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  '٫': '.',
};
const variantLetters = new RegExp(`[${Object.keys(sameLetter).join('')}]`, 'g');

// Accents, hamzas and vowel marks once decomposed, direction marks, and tatweel.
const silentMarks = /[\p{M}\p{Cf}ـ]/gu;
const easternDigits = /[٠-٩۰-۹]/g;
const longestWord = 40;

/** Text in the one spelling that search compares: no case, accents, vowel marks or letter variants. */
export function foldText(text: string): string {
  return text
    .replace(/\p{So}/gu, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(silentMarks, '')
    .replace(variantLetters, (letter) => sameLetter[letter] ?? letter)
    .replace(easternDigits, (digit) => String(digit.charCodeAt(0) % 16));
}

function shortened(word: string): string {
  return word.length > longestWord ? [...word].slice(0, longestWord).join('') : word;
}

/** The folded words of a text. Punctuation parts them, but for apostrophes and decimal points. */
export function searchWords(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['’]/g, '')
      .match(/(?:[\p{L}\p{N}]|(?<=\d)\.(?=\d))+/gu) ?? [];
  return words.map(shortened);
}

// Repeated, because folding makes the start of ألعاب look like an article too.
const article = /^(?:(?:[وبكف]ال|لل)(?=.{3})|ال(?=.{2}))(?:ال(?=.{2}))*/;

export function withoutArticle(word: string): string {
  return word.replace(article, '');
}

/** Runs of letters and runs of digits: `128gb` is `128` and `gb`. */
export function runsOf(folded: string): string[] {
  return folded.match(/\p{L}+|\p{N}+(?:\.\d+)?/gu) ?? [];
}

/** A name or title as it is compared: its folded runs without articles, each between spaces. */
export function searchKey(text: string): string {
  return ` ${searchWords(text).flatMap(runsOf).map(withoutArticle).join(' ')} `;
}
