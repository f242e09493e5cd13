import { accepted, cleanTyped, refused, type Parsed } from './parsed';

const longestAddress = 254;
const address = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;

/** Addresses that differ in letter case or outer spaces are one address. */
export function parseEmail(typed: string): Parsed<string> {
  const email = cleanTyped(typed).toLowerCase();
  if (email === '') return refused('required');
  const valid = email.length <= longestAddress && address.test(email);
  return valid ? accepted(email) : refused('bad_email');
}
