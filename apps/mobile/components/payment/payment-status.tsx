import type { CheckoutState } from '@city-market/core/api/payments';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Outcome } from '@/components/orders/outcome';
import { ReorderButton } from '@/components/orders/reorder-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import type { Tint } from '@/components/ui/tones';
import { OrderCard } from '@/components/orders/order-card';
import { useOnline } from '@/hooks/online';
import { isPayable, usePaymentStep } from '@/hooks/payment';
import { paymentMessages } from '@/i18n/messages/payment';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';
import { placedLink } from '@/services/card-payment';
import { Countdown } from './countdown';
import { OtherMethodSheet } from './other-method-sheet';

const looks: Record<CheckoutState['status'], { icon: IconName; tint: Tint }> = {
  open: { icon: 'card', tint: 'info' },
  processing: { icon: 'hourglass', tint: 'info' },
  failed: { icon: 'close', tint: 'danger' },
  expired: { icon: 'timer', tint: 'warning' },
  settled: { icon: 'checkmark', tint: 'brand' },
};

function WaysToPay({ payment }: { payment: CheckoutState }): ReactElement {
  const t = useMessages(paymentMessages);
  const online = useOnline();
  const step = usePaymentStep(payment.checkoutId);
  const [choosing, setChoosing] = useState(false);
  const firstTry = payment.status === 'open' && payment.paymentUrl !== null;
  return (
    <View className="gap-3">
      {!online && <Notice>{t('offline')}</Notice>}
      {online && step.error && <Notice tint="danger">{describeFailure(step.error)}</Notice>}
      <Button
        icon="lock-closed"
        label={t(firstTry ? 'payByCard' : 'tryAgain')}
        loading={step.isPending}
        disabled={!online}
        onPress={() => step.mutate('retry')}
      />
      {payment.otherMethods.length > 0 && (
        <Button
          variant="outline"
          label={t('anotherWay')}
          disabled={!online || step.isPending}
          onPress={() => setChoosing(true)}
        />
      )}
      <OtherMethodSheet payment={payment} open={choosing} onClose={() => setChoosing(false)} />
    </View>
  );
}

/** Where a card payment stands, for a checkout or a wallet top-up. */
export function PaymentStatus({ payment }: { payment: CheckoutState }): ReactElement {
  const t = useMessages(paymentMessages);
  const format = useFormat();
  const { status, purpose } = payment;
  if (status === 'settled' && purpose === 'orders') {
    return <Redirect href={placedLink(payment.checkoutId)} />;
  }
  const payable = isPayable(payment);
  return (
    <>
      <Outcome {...looks[status]} title={t(`title_${status}`)} hint={t(`hint_${status}`)} />
      {status !== 'expired' && (
        <Card className="gap-3">
          <DetailRow
            strong
            label={t('amount')}
            value={format.money(payment.amountMinor, payment.currency)}
          />
          {payable && <Countdown until={payment.expiresAt} />}
        </Card>
      )}
      {payable && <WaysToPay payment={payment} />}
      {!payable && purpose === 'top_up' && (
        <Button label={t('toWallet')} onPress={() => router.dismissTo('/wallet')} />
      )}
      {status === 'expired' &&
        payment.orders.map((order) => (
          <OrderCard key={order.id} order={order}>
            <ReorderButton order={order} size="sm" />
          </OrderCard>
        ))}
    </>
  );
}
