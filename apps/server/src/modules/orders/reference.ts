import { randomBytes } from 'node:crypto';
import { cleanTyped } from '@city-market/core/parsed';
import { ticketCodeAlphabet } from '@city-market/core/tickets';

const referenceLength = 10;

/** Random rather than counted, so checkouts share no counter and sales figures stay private. */
export function newReference(): string {
  const letterOf = (byte: number): string =>
    ticketCodeAlphabet.charAt(byte % ticketCodeAlphabet.length);
  return Array.from(randomBytes(referenceLength), letterOf).join('');
}

/** A reference as it is stored, from one that was read out or pasted. */
export function cleanReference(typed: string): string {
  return cleanTyped(typed)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}
