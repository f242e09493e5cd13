import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyCart } from '@/components/cart/empty-cart';
import { reviewCart } from '@/components/cart/review-cart';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAddresses } from '@/hooks/addresses';
import { oneOfEach, usePreview } from '@/hooks/cart';
import { usePlaceOrder } from '@/hooks/checkout';
import { useOnline } from '@/hooks/online';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';
import { reservedItems, type Reservation } from '@/services/checkout-link';
import { useCart } from '@/stores/cart';
import { AddressSection } from './address-section';
import { CheckoutFooter } from './checkout-footer';
import { createChoices } from './choices';
import { NoteField } from './note-field';
import { PaymentSection } from './payment-section';
import { PointsSection, Totals } from './points-and-totals';
import { CartSummary, ReservationSummary } from './purchase-summary';
import { isReservationLost, ReservationRefusal } from './reservation-refusal';
import { UnresolvedCheckout } from './unresolved-checkout';

/** Checks out a booking or an event's tickets or, given neither, the cart. */
export function Checkout({ reservation }: { reservation: Reservation | null }): ReactElement {
  const t = useMessages(checkoutMessages);
  const online = useOnline();
  const [choices] = useState(createChoices);
  const order = usePlaceOrder();
  const lines = useCart((state) => state.lines);
  const reserved = reservation && reservedItems(reservation);
  const preview = usePreview(reserved ?? oneOfEach(lines));
  // Asked for now, rather than once the preview has said that an address is needed.
  useAddresses();

  const cart = reviewCart(reservation ? [] : lines, preview.data);
  const basket = reservation ? preview.data : cart.basket;
  const items =
    reserved ??
    lines.map(({ productId, qty }) => ({ kind: 'product' as const, refId: productId, qty }));
  const loss = [order.error, preview.error].find(isReservationLost);

  const screen = (content: ReactNode, footer?: ReactNode): ReactElement => (
    <Screen form title={t('title')} footer={footer}>
      {content}
    </Screen>
  );

  if (order.replay) return screen(<UnresolvedCheckout order={order} />);
  if (reservation && loss) {
    return screen(
      <ReservationRefusal reservation={reservation} error={loss} onReplaced={order.reset} />,
    );
  }
  if (items.length === 0) {
    return screen(order.isPending || order.isSuccess ? <SkeletonRows /> : <EmptyCart />);
  }
  if (!basket) {
    if (!online) return screen(<Notice>{t('offline')}</Notice>);
    if (preview.error)
      return screen(<ErrorState error={preview.error} onRetry={preview.refetch} />);
    return screen(<SkeletonRows />);
  }

  const shared = { basket, choices };
  return screen(
    <>
      {basket.needsAddress && <AddressSection forService={basket.kind !== 'goods'} />}
      {reservation ? (
        <ReservationSummary reservation={reservation} basket={basket} />
      ) : (
        <CartSummary cart={cart} />
      )}
      <PointsSection {...shared} />
      <PaymentSection {...shared} />
      {basket.kind !== 'tickets' && <NoteField choices={choices} />}
      <Totals {...shared} />
    </>,
    <CheckoutFooter {...shared} items={items} blocked={cart.blocked} order={order} />,
  );
}
