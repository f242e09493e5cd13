import type { OrderDetail } from '@city-market/core/api/order-shapes';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactCard } from '@/components/orders/contact-card';
import { IconLine } from '@/components/orders/icon-line';
import { OrderActions } from '@/components/orders/order-actions';
import { OrderHero } from '@/components/orders/order-hero';
import { OrderItems } from '@/components/orders/order-items';
import { OrderSteps } from '@/components/orders/order-steps';
import { OrderReceipt } from '@/components/points/order-receipt';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOrder } from '@/hooks/orders';
import { ltr } from '@/i18n/bidi';
import { orderMessages } from '@/i18n/messages/orders';
import { sellerOrderMessages } from '@/i18n/messages/seller-orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { Destination } from './destination';
import { PaymentDue } from './payment-due';
import { followOrderWithRide, RideSharing } from './ride-sharing';

function Fulfilment({ order }: { order: OrderDetail }): ReactNode {
  const t = useMessages(sellerOrderMessages);
  const orderText = useMessages(orderMessages);
  const format = useFormat();
  const { shopper, address, note, expiresAt } = order;
  if (order.role !== 'seller') return <Redirect href={`/order/${order.id}`} />;
  return (
    <>
      <OrderHero order={order} />
      {order.status === 'placed' && expiresAt && (
        <IconLine
          icon="hourglass-outline"
          text={t('answerBy', { time: format.dateTime(expiresAt) })}
        />
      )}
      <PaymentDue order={order} />
      <RideSharing order={order} />
      <OrderItems order={order} />
      {note ? (
        <CardSection icon="chatbox-ellipses" title={t('note')}>
          <Text ownDirection>{note}</Text>
        </CardSection>
      ) : null}
      <ContactCard who="shopper" name={shopper.name} phone={address?.phone ?? shopper.phone} />
      {address && <Destination shop={order.seller} address={address} />}
      <OrderReceipt order={order} audience="seller" />
      <CardSection icon="git-commit" title={orderText('progress')}>
        <OrderSteps order={order} />
      </CardSection>
      <Button
        variant="ghost"
        icon="help-buoy-outline"
        label={orderText('help')}
        onPress={() => router.push(`/support?orderId=${order.id}`)}
      />
    </>
  );
}

export function SellerOrderScreen(): ReactNode {
  const orderText = useMessages(orderMessages);
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  const order = query.data;
  const footer = order?.role === 'seller' && order.actions.length > 0 && (
    <OrderActions order={order} role="seller" onDone={followOrderWithRide} />
  );
  return (
    <Screen
      title={orderText('order')}
      subtitle={order && ltr(order.reference)}
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryState query={query}>{(found) => <Fulfilment order={found} />}</QueryState>
    </Screen>
  );
}
