import { countries, type CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import { formatMoney, type Denomination } from '@city-market/core/money';
import { formatNumber } from '@city-market/core/numbers';
import { dayMinutes, minuteMs, wallClock } from '@city-market/core/zoned-time';
import { ltr } from './bidi';
import { monthName, weekdayName } from './calendar';
import { timeMessages } from './messages/time';
import { translator } from './translator';

type Moment = string | number | Date;
type MomentFormat = (at: Moment, timeZone?: string) => string;

/** Digits are Latin in both languages, as on the region's price tags, phones and bank cards. */
export interface Formatter {
  money: (minor: number, currency?: Denomination) => string;
  number: (value: number) => string;
  signed: (value: number) => string;
  decimal: (value: number) => string;
  date: MomentFormat;
  day: MomentFormat;
  time: MomentFormat;
  dateTime: MomentFormat;
  weekday: MomentFormat;
  dayOfMonth: MomentFormat;
  month: MomentFormat;
  /** Sunday is 0. */
  weekdayName: (weekday: number) => string;
  duration: (minutes: number) => string;
}

function clockTime(shown: Date, language: Language): string {
  const hour = shown.getUTCHours();
  const time = `${hour % 12 || 12}:${String(shown.getUTCMinutes()).padStart(2, '0')}`;
  return translator(timeMessages, language)(hour < 12 ? 'morning' : 'afternoon', { time });
}

function duration(total: number, language: Language): string {
  const t = translator(timeMessages, language);
  if (total < 60) return t('minutes', { count: total });
  if (total % dayMinutes === 0) return t('days', { count: total / dayMinutes });
  const hours = t('hours', { count: Math.floor(total / 60) });
  if (total % 60 === 0) return hours;
  return t('hoursAndMinutes', { hours, minutes: t('minutes', { count: total % 60 }) });
}

function signed(value: number, language: Language): string {
  const text = `${value > 0 ? '+' : ''}${formatNumber(value)}`;
  return language === 'ar' ? ltr(text) : text;
}

export function formatter(language: Language, country: CountryCode): Formatter {
  const t = translator(timeMessages, language);

  /** Hands `word` a date whose UTC fields are what the zone's clocks show. */
  function inZone(word: (shown: Date) => string): MomentFormat {
    return (at, timeZone = countries[country].timeZone) => {
      const { day, minutes } = wallClock(new Date(at), timeZone);
      return word(new Date(Date.parse(day) + minutes * minuteMs));
    };
  }
  const month = (shown: Date): string => monthName(shown.getUTCMonth(), language, country);
  const weekday = (shown: Date): string => weekdayName(shown.getUTCDay(), language);
  const dayAndMonth = (shown: Date): string => `${shown.getUTCDate()} ${month(shown)}`;
  const date = (shown: Date): string => `${dayAndMonth(shown)} ${shown.getUTCFullYear()}`;
  const time = (shown: Date): string => clockTime(shown, language);

  return {
    money: (minor, currency = country) => formatMoney(minor, currency, language),
    number: formatNumber,
    signed: (value) => signed(value, language),
    decimal: (value) => value.toFixed(1),
    date: inZone(date),
    day: inZone((shown) => `${weekday(shown)} ${dayAndMonth(shown)}`),
    time: inZone(time),
    dateTime: inZone((shown) => t('dateAndTime', { date: date(shown), time: time(shown) })),
    weekday: inZone(weekday),
    dayOfMonth: inZone((shown) => String(shown.getUTCDate())),
    month: inZone(month),
    weekdayName: (index) => weekdayName(index, language),
    duration: (minutes) => duration(minutes, language),
  };
}
