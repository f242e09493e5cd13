import type { BasketPreview } from '@city-market/core/api/checkout';
import { Fragment, type ReactElement } from 'react';
import { LineNotice } from '@/components/cart/line-notice';
import type { ReviewedCart } from '@/components/cart/review-cart';
import { SellerHeading } from '@/components/cart/seller-heading';
import { SellerNotice } from '@/components/cart/seller-notice';
import { IconLine } from '@/components/orders/icon-line';
import { ItemLine } from '@/components/orders/item-line';
import { Card } from '@/components/ui/card';
import { useDeliveryAddresses } from '@/hooks/addresses';
import { useFormat } from '@/i18n/use-format';
import type { Reservation } from '@/services/checkout-link';

export function CartSummary({ cart }: { cart: ReviewedCart }): ReactElement[] {
  const { chosen } = useDeliveryAddresses();
  return cart.groups.map(({ sellerId, sellerName, terms, lines }) => (
    <Card key={sellerId} className="gap-3">
      <SellerHeading name={sellerName} deliveryMinutes={terms?.seller.deliveryMinutes} />
      {terms && <SellerNotice terms={terms} destination={chosen} />}
      {lines.map((line) => (
        <Fragment key={line.productId}>
          <ItemLine {...line} />
          <LineNotice line={line} />
        </Fragment>
      ))}
    </Card>
  ));
}

interface ReservationSummaryProps {
  reservation: Reservation;
  basket: BasketPreview;
}

export function ReservationSummary({
  reservation,
  basket,
}: ReservationSummaryProps): ReactElement[] {
  const format = useFormat();
  const start = reservation.kind === 'booking' ? Date.parse(reservation.start) : NaN;
  return basket.groups.map(({ seller, lines }) => (
    <Card key={seller.id} className="gap-3">
      <SellerHeading name={seller.name} />
      {lines.map((line) => (
        <ItemLine key={line.refId} {...line} />
      ))}
      {start > 0 && <IconLine icon="calendar-outline" text={format.dateTime(start)} />}
    </Card>
  ));
}
