import type { CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';

export type Moment = string | number | Date;

const englishMonths = 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec';

/** The Levant, Egypt and the Maghreb each have their own names for the months. */
const arabicMonths: Record<CountryCode, string> = {
  JO: 'كانون الثاني,شباط,آذار,نيسان,أيار,حزيران,تموز,آب,أيلول,تشرين الأول,تشرين الثاني,كانون الأول',
  EG: 'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر',
  DZ: 'جانفي,فيفري,مارس,أفريل,ماي,جوان,جويلية,أوت,سبتمبر,أكتوبر,نوفمبر,ديسمبر',
};

const weekdays: Record<Language, string> = {
  en: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  ar: 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت',
};

export function monthName(month: number, language: Language, country: CountryCode): string {
  const names = language === 'ar' ? arabicMonths[country] : englishMonths;
  return names.split(',')[month] ?? '';
}

export function weekdayName(weekday: number, language: Language): string {
  return weekdays[language].split(',')[weekday] ?? '';
}

const zoneClocks = new Map<string, Intl.DateTimeFormat>();

function zoneClock(timeZone: string): Intl.DateTimeFormat {
  const clock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  zoneClocks.set(timeZone, clock);
  return clock;
}

/**
 * A date whose UTC fields are what a clock in the zone shows. It is read from formatted text
 * because Hermes has no `formatToParts` on iOS.
 */
export function wallClock(at: Moment, timeZone: string): Date {
  const shown = zoneClock(timeZone).format(new Date(at));
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = shown.split(/\D+/).map(Number);
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}
