import type { Language } from '@city-market/core/language';

const arabicLetter = /[\u0621-\u064A\u066E-\u06D3]/;
const latinLetter = /[A-Za-z\u00C0-\u024F]/;

export function hasArabic(text: string): boolean {
  return arabicLetter.test(text);
}

/** The script of the first letter, or null for text with no letters. */
export function leadingScript(text: string): Language | null {
  const arabic = text.search(arabicLetter);
  const latin = text.search(latinLetter);
  if (arabic === -1) return latin === -1 ? null : 'en';
  return latin === -1 || arabic < latin ? 'ar' : 'en';
}

/** Keeps a phone number, code or reference in order inside an Arabic sentence. */
export function ltr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Stops a name in the other script from pulling the numbers and punctuation around it. */
export function isolateForeign(text: string, language: Language): string {
  const foreignLetter = language === 'ar' ? latinLetter : arabicLetter;
  return foreignLetter.test(text) ? `\u2068${text}\u2069` : text;
}
