import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyDirection } from '@/i18n/apply-direction';
import { formatter } from '@/i18n/formatter';
import { localeMessages } from '@/i18n/messages/locale';
import { timeMessages } from '@/i18n/messages/time';
import { translator } from '@/i18n/translator';

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
  [1103, '1,103 أيام'],
])('%i takes its Arabic plural', (count, text) => {
  expect(translator(timeMessages, 'ar')('days', { count })).toBe(text);
});

test('a value stays text, and is isolated only when it is in the other script', () => {
  const move = (language: 'ar' | 'en', country: string) =>
    translator(localeMessages, language)('moveTitle', { country });

  expect(move('en', '$& {country}')).toBe('Shop in $& {country}?');
  expect(move('en', 'مصر')).toBe('Shop in \u2068مصر\u2069?');
  expect(move('ar', 'مصر')).toBe('هل تريد التسوق في مصر؟');
});

test("a date takes each country's month and time zone", () => {
  const at = '2027-01-31T22:30:00Z';

  expect(formatter('ar', 'JO').dateTime(at)).toBe('1 شباط 2027، 1:30 ص');
  expect(formatter('ar', 'EG').dateTime(at)).toBe('1 فبراير 2027، 12:30 ص');
  expect(formatter('ar', 'DZ').dateTime(at)).toBe('31 جانفي 2027، 11:30 م');
  expect(formatter('en', 'JO').day(at, 'Africa/Algiers')).toBe('Sun 31 Jan');
});

test('a change of direction restarts the app, and never twice in a row', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  await applyDirection('en');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await applyDirection('ar');
  await applyDirection('ar');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
