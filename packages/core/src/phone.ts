import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import type { CountryCode } from './countries';
import { accepted, cleanTyped, refused, type Parsed } from './parsed';

function readNumber(typed: string, country: CountryCode): Parsed<PhoneNumber> {
  const text = cleanTyped(typed);
  if (text === '') return refused('required');
  const number = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  if (!number?.isValid() || number.ext) return refused('bad_phone');
  return number.country === country ? accepted(number) : refused('phone_other_country');
}

/** A number someone can be called on, landlines included, in E.164 form. */
export function parsePhone(typed: string, country: CountryCode): Parsed<string> {
  const number = readNumber(typed, country);
  return number.ok ? accepted(number.value.number) : number;
}

/** A number that can receive a text message, in E.164 form. */
export function parseMobile(typed: string, country: CountryCode): Parsed<string> {
  const number = readNumber(typed, country);
  if (!number.ok) return number;
  const isMobile = number.value.getType()?.includes('MOBILE');
  return isMobile ? accepted(number.value.number) : refused('not_mobile');
}
