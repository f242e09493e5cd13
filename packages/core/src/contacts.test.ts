import { describe, expect, it } from 'vitest';
import { parseEmail } from './email';
import { parseMobile, parsePhone } from './phone';
import { parseTransferAlias } from './transfer-alias';

describe('phone numbers', () => {
  it.each([
    '0790123456',
    '079 012 3456',
    '+962790123456',
    '00962790123456',
    '+9620790123456',
    '790123456',
    '٠٧٩٠١٢٣٤٥٦',
    '\u202a+962 79-012-3456\u202c',
  ])('reads %s as one number', (typed) => {
    expect(parseMobile(typed, 'JO')).toEqual({ ok: true, value: '+962790123456' });
  });

  it('knows Egypt and Algeria', () => {
    expect(parseMobile('01001234567', 'EG')).toEqual({ ok: true, value: '+201001234567' });
    expect(parseMobile('0551 23 45 67', 'DZ')).toEqual({ ok: true, value: '+213551234567' });
  });

  it.each([
    ['+201001234567', 'phone_other_country'],
    ['07901', 'bad_phone'],
    ['call 0790123456', 'bad_phone'],
    ['06 200 1234', 'not_mobile'],
  ])('refuses %s as %s', (typed, problem) => {
    expect(parseMobile(typed, 'JO')).toMatchObject({ ok: false, problem });
  });

  it('takes a landline where a call is all that is needed', () => {
    expect(parsePhone('06 200 1234', 'JO')).toEqual({ ok: true, value: '+96262001234' });
  });
});

describe('email addresses', () => {
  it('ignores letter case and outer spaces', () => {
    expect(parseEmail('  Lina.H+shop@Example.COM ')).toEqual({
      ok: true,
      value: 'lina.h+shop@example.com',
    });
  });

  it.each([
    'lina',
    'lina@example',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b',
  ])('refuses %j', (typed) => {
    expect(parseEmail(typed)).toMatchObject({ ok: false, problem: 'bad_email' });
  });
});

describe('transfer aliases', () => {
  it.each([
    ['AMMANTECH', 'JO', 'AMMANTECH'],
    ['7-eleven', 'JO', '7-eleven'],
    ['٠٧٩ ٠١٢ ٣٤٥٦', 'JO', '0790123456'],
    ['nile.shop@instapay', 'EG', 'nile.shop@instapay'],
    ['EG38 0019 0005 0000 0000 2631 8000 2', 'EG', 'EG380019000500000000263180002'],
    ['00799999 0012345678 90', 'DZ', '00799999001234567890'],
  ] as const)('takes %s in %s', (typed, country, value) => {
    expect(parseTransferAlias(typed, country)).toEqual({ ok: true, value });
  });

  it.each(['my shop', 'متجري', '<b>'])('refuses %s', (typed) => {
    expect(parseTransferAlias(typed, 'JO').ok).toBe(false);
  });
});
