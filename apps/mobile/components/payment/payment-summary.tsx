import type { Order } from '@city-market/core/api/order-shapes';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { CardSection } from '@/components/ui/card-section';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';
import { useMethodName } from './use-method-name';

/** How an order is paid, and whether it has been. */
export function PaymentSummary({ order }: { order: Order }): ReactElement {
  const t = useMessages(paymentMessages);
  const methodName = useMethodName(order.country, order.kind);
  const { paymentMethod, paymentStatus } = order;
  const badge = (
    <Badge
      label={t(`state_${paymentStatus}`)}
      tint={paymentStatus === 'paid' ? 'brand' : 'neutral'}
    />
  );
  return (
    <CardSection icon="wallet" title={methodName(paymentMethod)} action={badge}>
      {null}
    </CardSection>
  );
}
