import { cleanTyped } from './parsed';

export const eventLimits = { ticketTypes: 10, seats: 1_000_000, typedCodeLength: 100 } as const;

/** An event has no end time. It stays current, and can be called off, this long after its start. */
export const eventRunsMs = 24 * 60 * 60 * 1000;

/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const ticketCodeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ticketCodeLength = 12;

/** A code in groups of four, to be read aloud at the door. */
export function groupTicketCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** A typed code as it is stored, whatever its case, spacing, digits or look-alike letters. */
export function cleanTicketCode(typed: string): string {
  return cleanTyped(typed)
    .toUpperCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
