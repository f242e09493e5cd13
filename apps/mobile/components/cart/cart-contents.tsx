import { priceBasket } from '@city-market/core/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EarnHint } from '@/components/points/earn-hint';
import { Notice } from '@/components/ui/notice';
import { cartMessages } from '@/i18n/messages/cart';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useCheckoutAttempt } from '@/services/checkout-attempt';
import { CartGroup } from './cart-group';
import { EmptyCart } from './empty-cart';
import { ReorderNotes } from './reorder-notes';
import type { ReviewedCart } from './review-cart';

interface CartContentsProps {
  cart: ReviewedCart;
  /** Given when prices and stock could not be checked. */
  onRecheck?: () => void;
}

export function CartContents({ cart, onRecheck }: CartContentsProps): ReactElement {
  const t = useMessages(cartMessages);
  const common = useMessages(commonMessages);
  const unresolved = useCheckoutAttempt((state) => state.attempt !== null);
  const pricing = cart.basket && priceBasket(cart.basket, { paymentMethod: null, points: 0 });
  return (
    <>
      {unresolved && (
        <Notice action={{ label: t('resolve'), onPress: () => router.push('/checkout') }}>
          {t('unresolved')}
        </Notice>
      )}
      <ReorderNotes />
      {onRecheck && (
        <Notice action={{ label: common('retry'), onPress: onRecheck }}>{t('unchecked')}</Notice>
      )}
      {cart.groups.map((group) => (
        <CartGroup key={group.sellerId} group={group} />
      ))}
      {pricing && pricing.totalMinor > 0 && <EarnHint points={pricing.pointsToEarn} estimate />}
      {cart.groups.length === 0 && <EmptyCart />}
    </>
  );
}
