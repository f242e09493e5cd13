import { accepted, cleanTyped, refused, type Parsed } from './parsed';

interface Digits {
  whole: string;
  fraction: string;
}

const arabicDecimalMark = '٫';
const marks = /[.,٫]/g;
const groupedInThrees = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;

/** One `.` or `,` that would be as well placed between thousands as before decimals. */
function readsBothWays(text: string, decimals: number): boolean {
  // A currency with three decimals is always written with a point, and never grouped by one.
  const shape = decimals === 3 ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}[.,]\d{3}$/;
  return shape.test(text);
}

/** The last mark starts the decimals, unless it has appeared before and so groups thousands. */
function splitAtDecimalMark(text: string): Digits {
  const mark = text.match(marks)?.at(-1);
  if (!mark) return { whole: text, fraction: '' };
  const position = text.lastIndexOf(mark);
  const groupsThousands = mark !== arabicDecimalMark && text.indexOf(mark) < position;
  if (groupsThousands) return { whole: text, fraction: '' };
  return { whole: text.slice(0, position), fraction: text.slice(position + 1) };
}

/** Reads a typed number of zero or more as a whole count of its `decimals`-th decimal place. */
export function parseDecimal(typed: string, decimals: number): Parsed<number> {
  const text = cleanTyped(typed)
    .replace(/،/g, ',')
    .replace(/[\s٬]+/g, ' ');
  if (text === '') return refused('required');
  if (/^[-−] ?[\d.,٫]/.test(text)) return refused('too_small', 0);
  if (readsBothWays(text, decimals)) return refused('ambiguous_amount');

  const { whole, fraction } = splitAtDecimalMark(text);
  const wellFormed = (/^\d*$/.test(whole) || groupedInThrees.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || whole + fraction === '') return refused('not_a_number');

  const significant = fraction.replace(/0+$/, '');
  if (significant.length > decimals) return refused('too_many_decimals', decimals);
  const value = Number(whole.replace(/\D/g, '') + significant.padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? accepted(value) : refused('invalid');
}

export function parseWholeNumber(typed: string): Parsed<number> {
  // In a count, a comma before three digits can only separate thousands.
  const parsed = parseDecimal(cleanTyped(typed).replace(/^([1-9]\d{0,2})[,،](\d{3})$/, '$1$2'), 0);
  const hasDecimals =
    !parsed.ok && ['too_many_decimals', 'ambiguous_amount'].includes(parsed.problem);
  return hasDecimals ? refused('not_whole') : parsed;
}

/** A whole number with Latin digits and commas between thousands, in either language. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
