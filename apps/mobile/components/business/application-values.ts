import type { User } from '@city-market/core/api/accounts';
import type { Business, SellerApplication } from '@city-market/core/api/sellers';
import { isInCountry } from '@city-market/core/borders';
import { cities, findCity } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import type { Point } from '@city-market/core/distance';
import { limits } from '@city-market/core/limits';
import type { SellerKind } from '@city-market/core/sellers';
import { array, mixed, object, type AnyObjectSchema } from 'yup';
import type { Rules } from '@/components/ui/form/rules';

export interface ApplicationValues {
  name: string;
  kind: SellerKind;
  category: string;
  country: CountryCode;
  city: string;
  pin: Point | null;
  docPaths: string[];
  phone: string;
}

export const steps = [
  { name: 'business', fields: ['name', 'category'] },
  { name: 'place', fields: ['pin'] },
  { name: 'documents', fields: ['docPaths', 'phone'] },
] as const;

export function openingValues(user: User, earlier?: Business): ApplicationValues {
  const { country } = earlier ?? user;
  return {
    name: earlier?.name ?? '',
    kind: earlier?.kind ?? 'store',
    category: earlier?.category ?? '',
    country,
    city: earlier?.city ?? cities[country][0].name.en,
    pin: earlier ? { lat: earlier.lat, lng: earlier.lng } : null,
    docPaths: earlier?.docPaths ?? [],
    phone: earlier?.phone ?? user.phone ?? '',
  };
}

export function centreOf({ city, country }: Pick<ApplicationValues, 'city' | 'country'>): Point {
  return findCity(city) ?? cities[country][0];
}

export function applicationOf({ pin, ...values }: ApplicationValues): SellerApplication {
  const { lat, lng } = pin ?? centreOf(values);
  return { ...values, lat, lng };
}

export function applicationSchema(rules: Rules): AnyObjectSchema {
  return object({
    name: rules.text({ max: limits.nameLength }),
    category: rules.choice(),
    pin: mixed<Point>()
      .nullable()
      .test('in-country', rules.problem('outside_country'), (pin, { parent }) =>
        pin ? isInCountry(pin, (parent as ApplicationValues).country) : true,
      ),
    docPaths: array().min(1, rules.problem('required')),
    phone: rules.phone(),
  });
}
