import type { OrderDetail } from '@city-market/core/api/order-shapes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressText } from '@/components/addresses/address-text';
import { PaymentSummary } from '@/components/payment/payment-summary';
import { OrderReceipt } from '@/components/points/order-receipt';
import { OrderRefunds } from '@/components/refunds/order-refunds';
import { ItemReview } from '@/components/reviews/item-review';
import { TicketLink } from '@/components/tickets/ticket-link';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { Text } from '@/components/ui/text';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { ContactCard } from './contact-card';
import { OrderActions } from './order-actions';
import { OrderHero } from './order-hero';
import { OrderItems } from './order-items';
import { OrderSteps } from './order-steps';
import { ReorderButton } from './reorder-button';
import { TransferDetails } from './transfer-details';

/** One order, for its shopper or for an operator who looks into it. */
export function OrderDetails({ order }: { order: OrderDetail }): ReactElement {
  const t = useMessages(orderMessages);
  const forShopper = order.role === 'shopper';
  const { seller, shopper, address, note } = order;
  return (
    <>
      <OrderHero order={order} />
      {forShopper && <TransferDetails order={order} />}
      {forShopper && <TicketLink order={order} />}
      <ContactCard who="seller" name={seller.name} phone={seller.phone} />
      {!forShopper && (
        <ContactCard who="shopper" name={shopper.name} phone={address?.phone ?? shopper.phone} />
      )}
      <OrderItems
        order={order}
        renderUnder={(item) => forShopper && <ItemReview order={order} item={item} />}
      />
      {forShopper && <ReorderButton order={order} />}
      <CardSection icon="git-commit" title={t('progress')}>
        <OrderSteps order={order} />
      </CardSection>
      {address && (
        <CardSection icon="location" title={t('deliverTo')}>
          <AddressText address={address} />
        </CardSection>
      )}
      {note ? (
        <CardSection icon="chatbox-ellipses" title={t('note')}>
          <Text ownDirection>{note}</Text>
        </CardSection>
      ) : null}
      <PaymentSummary order={order} />
      <OrderReceipt order={order} />
      {forShopper && <OrderRefunds order={order} />}
      <OrderActions order={order} role={order.role} />
      {forShopper && (
        <Button
          variant="ghost"
          icon="help-buoy-outline"
          label={t('help')}
          onPress={() => router.push({ pathname: '/support', params: { orderId: order.id } })}
        />
      )}
    </>
  );
}
