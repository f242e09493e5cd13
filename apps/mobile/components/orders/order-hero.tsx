import type { Order, OrderDetail } from '@city-market/core/api/order-shapes';
import { awaitsTransfer } from '@city-market/core/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Countdown } from '@/components/payment/countdown';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { statusKey, statusMessages } from '@/i18n/messages/order-status';
import { orderMessages } from '@/i18n/messages/orders';
import type { Translate } from '@/i18n/translator';
import { useMessages } from '@/i18n/use-messages';
import { paymentLink } from '@/services/card-payment';
import { CourierTracker } from './courier-tracker';
import { OrderProgress } from './order-progress';
import { statusLooks } from './order-status-chip';
import { OrderTiming } from './order-timing';

/** What is happening to the order, in the shopper's terms. */
export function situationOf(order: Order, t: Translate<typeof orderMessages>): string {
  const { status, kind, sellerName: seller } = order;
  if (status === 'cancelled' || status === 'rejected') {
    return t(`cause_${order.cancelCause ?? 'operator'}`);
  }
  const heldUp = status === 'ready' || kind === 'tickets';
  if (awaitsTransfer(order) && heldUp) return t('now_transfer', { seller });
  if (status === 'accepted' && kind !== 'goods') return t('now_reserved');
  if (status === 'placed' || status === 'accepted' || status === 'completed') {
    return t(`now_${status}`, { seller });
  }
  return t(`now_${status}`);
}

export function OrderHero({ order }: { order: OrderDetail }): ReactElement {
  const t = useMessages(orderMessages);
  const statusText = useMessages(statusMessages);
  const { icon, tint } = statusLooks[order.status];
  const forShopper = order.role === 'shopper';
  const tracked = forShopper && order.status === 'out_for_delivery' ? order.address : null;
  return (
    <Card className="gap-4">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconDisc name={icon} tint={tint} size={52} />
        <View className="flex-1">
          <Text variant="title" heading>
            {statusText(statusKey(order))}
          </Text>
          {(forShopper || order.cancelCause !== null) && (
            <Text tone="muted">{situationOf(order, t)}</Text>
          )}
        </View>
      </View>
      {order.cancelReason ? <Text>{t('reasonGiven', { reason: order.cancelReason })}</Text> : null}
      <OrderProgress order={order} />
      {tracked && <CourierTracker order={order} door={tracked} />}
      {!(tracked && order.courier) && <OrderTiming order={order} />}
      {forShopper && order.status === 'pending_payment' && order.expiresAt && (
        <>
          <Countdown until={order.expiresAt} />
          <Button label={t('payNow')} onPress={() => router.push(paymentLink(order.checkoutId))} />
        </>
      )}
    </Card>
  );
}
