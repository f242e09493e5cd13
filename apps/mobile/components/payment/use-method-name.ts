import { countries, type CountryCode } from '@city-market/core/countries';
import type { OrderKind, PaymentMethod } from '@city-market/core/orders';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

/** Names the ways to pay as they are known in a country, for a kind of order. */
export function useMethodName(
  country: CountryCode,
  kind: OrderKind,
): (method: PaymentMethod) => string {
  const t = useMessages(paymentMessages);
  const scheme = countries[country].transferScheme[useLanguage()];
  return (method) => {
    if (method === 'instant_transfer') return t('method_instant_transfer', { scheme });
    return t(method === 'cash' && kind === 'booking' ? 'method_cashAtService' : `method_${method}`);
  };
}
