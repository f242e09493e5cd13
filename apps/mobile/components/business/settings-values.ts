import type { Business } from '@city-market/core/api/sellers';
import type { CountryCode } from '@city-market/core/countries';
import { parseDecimal } from '@city-market/core/numbers';
import { sellerLimits } from '@city-market/core/sellers';
import { parseTransferAlias } from '@city-market/core/transfer-alias';
import { object, string, type AnyObjectSchema, type StringSchema } from 'yup';
import type { Rules } from '@/components/ui/form/rules';
import {
  amountOf,
  amountText,
  isBlank,
  optionalAmountOf,
  wholeOf,
} from '@/components/ui/form/values';
import type { SettingsChanges } from '@/hooks/business';

export interface SettingsValues {
  /** At most one, in the list that the photo field holds. */
  logoPath: string[];
  description: string;
  phone: string;
  deliveryFeeMinor: string;
  freeDeliveryFromMinor: string;
  deliveryMinutes: string;
  deliveryRadiusKm: string;
  transferAlias: string;
}

export function valuesOf(business: Business): SettingsValues {
  return {
    logoPath: business.logoPath ? [business.logoPath] : [],
    description: business.description,
    phone: business.phone ?? '',
    deliveryFeeMinor: amountText(business.deliveryFeeMinor, business.country),
    freeDeliveryFromMinor: amountText(business.freeDeliveryFromMinor, business.country),
    deliveryMinutes: String(business.deliveryMinutes),
    deliveryRadiusKm: String(business.deliveryRadiusKm ?? ''),
    transferAlias: business.transferAlias ?? '',
  };
}

export function settingsOf(
  values: SettingsValues,
  country: CountryCode,
): Omit<SettingsChanges, 'paused'> {
  const tenths = parseDecimal(values.deliveryRadiusKm, 1);
  return {
    logoPath: values.logoPath[0] ?? null,
    description: values.description,
    phone: isBlank(values.phone) ? null : values.phone,
    deliveryFeeMinor: amountOf(values.deliveryFeeMinor, country),
    freeDeliveryFromMinor: optionalAmountOf(values.freeDeliveryFromMinor, country),
    deliveryMinutes: wholeOf(values.deliveryMinutes),
    deliveryRadiusKm: tenths.ok ? tenths.value / 10 : null,
    transferAlias: isBlank(values.transferAlias) ? null : values.transferAlias,
  };
}

function radiusRule({ problem }: Rules): StringSchema {
  return string().test((text = '', { createError }) => {
    if (isBlank(text)) return true;
    const tenths = parseDecimal(text, 1);
    if (!tenths.ok) return createError({ message: problem(tenths.problem, tenths.limit) });
    if (tenths.value === 0) return createError({ message: problem('not_positive') });
    const max = sellerLimits.deliveryRadiusKm;
    return tenths.value <= max * 10 || createError({ message: problem('too_big', max) });
  });
}

export function settingsSchema(rules: Rules, country: CountryCode): AnyObjectSchema {
  return object({
    description: rules.text({ max: sellerLimits.descriptionLength, optional: true }),
    phone: rules.phone({ optional: true }),
    deliveryFeeMinor: rules.amount({ country, allowZero: true }),
    freeDeliveryFromMinor: rules.amount({ country, optional: true }),
    deliveryMinutes: rules.whole({
      min: sellerLimits.shortestDeliveryMinutes,
      max: sellerLimits.longestDeliveryMinutes,
    }),
    deliveryRadiusKm: radiusRule(rules),
    transferAlias: string().test(
      'alias',
      rules.problem('invalid'),
      (text = '') => isBlank(text) || parseTransferAlias(text, country).ok,
    ),
  });
}
