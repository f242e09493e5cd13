import type { Order } from '@city-market/core/api/order-shapes';
import { awaitsTransfer, isCalledOff } from '@city-market/core/orders';
import { Redirect } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { NotificationInvite } from '@/components/notifications/notification-invite';
import { PointsArrival } from '@/components/points/points-arrival';
import { TicketLink } from '@/components/tickets/ticket-link';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { paymentLink } from '@/services/card-payment';
import { IconLine } from './icon-line';
import { OrderCard } from './order-card';
import { situationOf } from './order-hero';
import { Outcome } from './outcome';
import { TransferDetails } from './transfer-details';

/** What a checkout made, and what the shopper has to do next. */
export function PlacedOrders({ orders }: { orders: Order[] }): ReactElement {
  const t = useMessages(orderMessages);
  const format = useFormat();
  const [first] = orders;
  if (!first) return <Redirect href="/wallet" />;
  if (first.status === 'pending_payment') return <Redirect href={paymentLink(first.checkoutId)} />;
  const transferDue = awaitsTransfer(first) && first.transferSentAt === null;
  const next = transferDue ? t('placedTransfer') : situationOf(first, t);
  const standing = !orders.every((order) => isCalledOff(order.status));
  return (
    <>
      {standing && (
        <Outcome
          icon="checkmark"
          tint="brand"
          title={t(`placed_${first.kind}`)}
          hint={orders.length > 1 ? t('placedSeveral') : next}
        />
      )}
      {orders.map((order) => (
        <Fragment key={order.id}>
          <TransferDetails order={order} />
          <OrderCard order={order}>
            {order.toCollectMinor > 0 && (
              <IconLine
                icon="cash-outline"
                text={t('cashDue', { amount: format.money(order.toCollectMinor, order.currency) })}
              />
            )}
            <TicketLink order={order} />
          </OrderCard>
        </Fragment>
      ))}
      {standing && <PointsArrival orders={orders} />}
      <NotificationInvite audience="shopper" />
    </>
  );
}
