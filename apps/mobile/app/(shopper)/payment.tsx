import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HostedPage } from '@/components/payment/hosted-page';
import { PaymentStatus } from '@/components/payment/payment-status';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { usePayment, usePaymentStep } from '@/hooks/payment';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';
import { useHostedPage } from '@/services/card-payment';

export default function PaymentScreen(): ReactElement {
  const t = useMessages(paymentMessages);
  const { checkout } = useLocalSearchParams<{ checkout: string }>();
  const payment = usePayment(checkout);
  const check = usePaymentStep(checkout);
  const url = useHostedPage(({ page }) =>
    page && page.checkoutId === checkout ? page.paymentUrl : null,
  );
  return (
    <Screen title={t('title')}>
      {url || check.isPending ? (
        <SkeletonRows count={2} />
      ) : (
        <QueryState query={payment}>{(state) => <PaymentStatus payment={state} />}</QueryState>
      )}
      {url ? (
        <HostedPage checkoutId={checkout} url={url} onClosed={() => check.mutate('confirm')} />
      ) : null}
    </Screen>
  );
}
