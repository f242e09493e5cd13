import type { CountryCode } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';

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
