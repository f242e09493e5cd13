import { countries, type CountryCode } from '@city-market/core/countries';
import type { OrderKind, PaymentMethod } from '@city-market/core/orders';
import type { MethodOption } from '@city-market/core/payment-methods';
import type { ReactElement } from 'react';
import { RadioGroup, RadioRow } from '@/components/ui/choice-row';
import type { IconName } from '@/components/ui/icon';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { paymentMessages } from '@/i18n/messages/payment';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useMethodName } from './use-method-name';

interface MethodListProps {
  options: readonly MethodOption[];
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
  country: CountryCode;
  kind: OrderKind;
  walletBalanceMinor?: number;
}

const icons: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  instant_transfer: 'swap-horizontal',
  wallet: 'wallet-outline',
};

/** The ways to pay. One that does not apply stays in view, with the reason. */
export function MethodList(props: MethodListProps): ReactElement {
  const { options, value, onChange, country, kind, walletBalanceMinor } = props;
  const t = useMessages(paymentMessages);
  const groupLabel = useMessages(checkoutMessages)('payment');
  const format = useFormat();
  const methodName = useMethodName(country, kind);
  const { cashLimitMinor, card, currency } = countries[country];
  const amount = (minor: number): { amount: string } => ({ amount: format.money(minor, currency) });
  const balance = walletBalanceMinor === undefined ? undefined : amount(walletBalanceMinor);

  const hints = {
    cash: undefined,
    card: t('hint_card'),
    instant_transfer: t('hint_instant_transfer'),
    wallet: balance && t('hint_wallet', balance),
    pay_ahead: t('pay_ahead'),
    cash_limit: t('cash_limit', amount(cashLimitMinor)),
    wallet_balance: balance ? t('wallet_short', balance) : t('wallet_balance'),
    no_alias: t('no_alias'),
    no_card: t('no_card'),
    card_minimum: t('card_minimum', amount(card.minimumMinor)),
  };

  return (
    <RadioGroup label={groupLabel}>
      {options.map(({ method, obstacle }) => (
        <RadioRow
          key={method}
          icon={icons[method]}
          label={methodName(method)}
          hint={hints[obstacle ?? method]}
          checked={method === value}
          disabled={obstacle !== null}
          onChange={() => onChange(method)}
        />
      ))}
    </RadioGroup>
  );
}
