import type { CountryCode } from './countries';
import { accepted, cleanTyped, refused, type Parsed } from './parsed';

const phoneOrAccount = /^\+?\d{8,20}$/;
const iban = /^[a-z]{2}\d{2}[a-z\d]{11,30}$/i;
const handle = /^[\w.+-]{1,64}@[\w.-]{2,64}$/;

// The schemes publish no exact formats, so these refuse only what none of them could accept.
const shapes: Record<CountryCode, RegExp[]> = {
  JO: [/^[a-z\d][\w.-]{2,34}$/i, phoneOrAccount, handle],
  EG: [/^[a-z][\w.-]{2,34}$/i, handle, phoneOrAccount, iban],
  DZ: [/^[a-z][\w.-]{2,34}$/i, phoneOrAccount],
};

/** Where shoppers send an instant transfer: a CliQ alias, an InstaPay address or a BaridiMob RIP. */
export function parseTransferAlias(typed: string, country: CountryCode): Parsed<string> {
  const text = cleanTyped(typed);
  if (text === '') return refused('required');
  // Long numbers are printed in groups; a name with a space in it is a mistake.
  const isGroupedNumber = /^(\+|[a-z]{2})?\d[\d\s-]{7,}$/i.test(text);
  const alias = isGroupedNumber ? text.replace(/[\s-]/g, '') : text;
  const fits = shapes[country].some((shape) => shape.test(alias));
  return fits ? accepted(alias) : refused('invalid');
}
