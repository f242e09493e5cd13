import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchKey, searchWords } from './search-text';

test.each([
  ['آيفون', 'ايفون'],
  ['إسوارة', 'اسواره'],
  ['مستشفى', 'مستشفي'],
  ['الهاتف', 'هاتف'],
  ['الألعاب', 'ألعاب'],
  ['بالشوكولاتة', 'شوكولاته'],
  ['قَهْوَة', 'قهوة'],
  ['عـــسل', 'عسل'],
  ['١٢٨ جيجا', '۱۲۸ جيجا'],
  ['\u200fعسل\u200e', 'عسل'],
  ['Crème Brûlée', 'creme brulee'],
  ['L’Oréal', 'loreal'],
  ['٢٫٥ ملغ', '2.5ملغ'],
  ['128GB', '128 gb'],
  ['Galaxy™ A-15', 'galaxy a15'],
])('%s is compared as %s is', (one, other) => {
  expect(searchKey(one)).toBe(searchKey(other));
});

test('a short word keeps what looks like an article', () => {
  expect(searchKey('ألم')).toBe(' الم ');
});

test('any text gives words of letters, digits and points alone', () => {
  const onlyWords = fc.property(fc.string({ unit: 'binary' }), (text) => {
    for (const word of searchWords(text)) expect(word).toMatch(/^[\p{L}\p{N}.]{1,40}$/u);
  });
  fc.assert(onlyWords, { seed: 3 });
});
