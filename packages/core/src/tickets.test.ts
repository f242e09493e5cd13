import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cleanTicketCode, groupTicketCode, ticketCodeAlphabet, ticketCodeLength } from './tickets';

it('reads a code as people type it', () => {
  expect(cleanTicketCode(' 7k2m–٠١۹q\u200f xoil ')).toBe('7K2M019QX011');
});

it('gets every code back from its printed form', () => {
  const unit = fc.constantFrom(...ticketCodeAlphabet);
  const anyCode = fc.string({ unit, minLength: ticketCodeLength, maxLength: ticketCodeLength });
  fc.assert(
    fc.property(anyCode, (code) => {
      expect(groupTicketCode(code)).toMatch(/^\w{4}-\w{4}-\w{4}$/);
      expect(cleanTicketCode(groupTicketCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 12 },
  );
});
