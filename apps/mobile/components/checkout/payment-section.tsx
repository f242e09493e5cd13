import { countries } from '@city-market/core/countries';
import { paymentMethods } from '@city-market/core/orders';
import { methodOptions } from '@city-market/core/payment-methods';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MethodList } from '@/components/payment/method-list';
import { CardSection } from '@/components/ui/card-section';
import { Notice } from '@/components/ui/notice';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';
import { pointsWithin, usePaymentChoice, type CheckoutProps } from './choices';

export function PaymentSection({ basket, choices }: CheckoutProps): ReactElement {
  const t = useMessages(checkoutMessages);
  const payment = useMessages(paymentMessages);
  const { method } = usePaymentChoice({ basket, choices });
  const obstacles = useStore(
    choices,
    useShallow((chosen) =>
      methodOptions(basket, pointsWithin(basket, chosen)).map(({ obstacle }) => obstacle),
    ),
  );
  const { stepMinor, refundsToCard } = countries[basket.country].card;
  const cardNotes = [
    stepMinor > 1 && payment('cardRounds'),
    !refundsToCard && payment('cardRefundsToWallet'),
  ].filter(Boolean);

  return (
    <CardSection icon="card" title={t('payment')}>
      <MethodList
        options={paymentMethods.map((one, at) => ({
          method: one,
          obstacle: obstacles[at] ?? null,
        }))}
        value={method}
        onChange={(picked) => choices.setState({ method: picked })}
        country={basket.country}
        kind={basket.kind}
        walletBalanceMinor={basket.walletBalanceMinor}
      />
      {method === 'card' && cardNotes.length > 0 && (
        <Notice tint="info">{cardNotes.join(' ')}</Notice>
      )}
    </CardSection>
  );
}
