import type { Localised } from './language';

export const countryCodes = ['JO', 'EG', 'DZ'] as const;
export type CountryCode = (typeof countryCodes)[number];

export const currencyCodes = ['JOD', 'EGP', 'DZD'] as const;
export type CurrencyCode = (typeof currencyCodes)[number];

export interface Country {
  name: Localised;
  currency: CurrencyCode;
  currencySymbol: Localised;
  minorDigits: 2 | 3;
  dialCode: string;
  timeZone: string;
  /** The most one order may cost when paid in cash, inclusive. */
  cashLimitMinor: number;
  defaultDeliveryFeeMinor: number;
  transferScheme: Localised;
  /** What the country's card provider can do. */
  card: { stepMinor: number; minimumMinor: number; refundsToCard: boolean };
}

export const countries: Readonly<Record<CountryCode, Country>> = {
  JO: {
    name: { ar: 'الأردن', en: 'Jordan' },
    currency: 'JOD',
    currencySymbol: { ar: 'د.أ', en: 'JOD' },
    minorDigits: 3,
    dialCode: '+962',
    timeZone: 'Asia/Amman',
    cashLimitMinor: 200_000,
    defaultDeliveryFeeMinor: 2_000,
    transferScheme: { ar: 'كليك', en: 'CliQ' },
    card: { stepMinor: 1, minimumMinor: 10, refundsToCard: true },
  },
  EG: {
    name: { ar: 'مصر', en: 'Egypt' },
    currency: 'EGP',
    currencySymbol: { ar: 'ج.م', en: 'EGP' },
    minorDigits: 2,
    dialCode: '+20',
    timeZone: 'Africa/Cairo',
    cashLimitMinor: 1_000_000,
    defaultDeliveryFeeMinor: 3_000,
    transferScheme: { ar: 'إنستاباي', en: 'InstaPay' },
    card: { stepMinor: 1, minimumMinor: 1, refundsToCard: true },
  },
  DZ: {
    name: { ar: 'الجزائر', en: 'Algeria' },
    currency: 'DZD',
    currencySymbol: { ar: 'د.ج', en: 'DZD' },
    minorDigits: 2,
    dialCode: '+213',
    timeZone: 'Africa/Algiers',
    cashLimitMinor: 3_000_000,
    defaultDeliveryFeeMinor: 40_000,
    transferScheme: { ar: 'بريدي موب', en: 'BaridiMob' },
    card: { stepMinor: 100, minimumMinor: 7_500, refundsToCard: false },
  },
};

/** How many minor units make one dinar or pound. */
export function minorPerUnit(country: CountryCode): number {
  return 10 ** countries[country].minorDigits;
}
