import type { Localised } from './language';

export const serviceTypes = [
  'salon',
  'car_wash',
  'cleaning',
  'laundry',
  'repair',
  'other',
] as const;
export type ServiceType = (typeof serviceTypes)[number];

/** Shown by the app, and matched by search. */
export const serviceTypeNames: Readonly<Record<ServiceType, Localised>> = {
  salon: { en: 'Salons', ar: 'صالونات' },
  car_wash: { en: 'Car wash', ar: 'غسيل سيارات' },
  cleaning: { en: 'Cleaning', ar: 'تنظيف' },
  laundry: { en: 'Laundry', ar: 'غسيل وكي' },
  repair: { en: 'Repairs', ar: 'صيانة' },
  other: { en: 'Other', ar: 'أخرى' },
};

export function isServiceType(value: unknown): value is ServiceType {
  return serviceTypes.some((type) => type === value);
}
