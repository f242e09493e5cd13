import type { CheckoutState } from '@city-market/core/api/payments';
import type { PaymentMethod } from '@city-market/core/orders';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { usePaymentStep } from '@/hooks/payment';
import { paymentMessages } from '@/i18n/messages/payment';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';
import { MethodList } from './method-list';

interface OtherMethodSheetProps {
  payment: CheckoutState;
  open: boolean;
  onClose: () => void;
}

export function OtherMethodSheet({ payment, open, onClose }: OtherMethodSheetProps): ReactElement {
  const t = useMessages(paymentMessages);
  const format = useFormat();
  const step = usePaymentStep(payment.checkoutId);
  const [picked, setPicked] = useState<PaymentMethod>();
  const usable = payment.otherMethods.filter(({ obstacle }) => obstacle === null);
  const chosen = usable.find(({ method }) => method === picked) ?? usable[0];
  const footer = chosen && (
    <Button
      label={t('confirmAmount', { amount: format.money(chosen.totalMinor, payment.currency) })}
      loading={step.isPending}
      onPress={() => chosen.method !== 'card' && step.mutate(chosen.method)}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title={t('anotherWay')} footer={footer}>
      <MethodList
        options={payment.otherMethods}
        value={chosen?.method ?? null}
        onChange={setPicked}
        country={payment.country}
        kind={payment.orders[0]?.kind ?? 'goods'}
      />
      {step.error && <Notice tint="danger">{describeFailure(step.error)}</Notice>}
    </Sheet>
  );
}
