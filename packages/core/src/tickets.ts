export const eventLimits = { ticketTypes: 10, seats: 1_000_000, typedCodeLength: 100 } as const;

/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const ticketCodeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ticketCodeLength = 12;

/** A code in groups of four, to be read aloud at the door. */
export function groupTicketCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
