import type { BasketPreview, CartItem } from '@city-market/core/api/checkout';
import { deliversTo } from '@city-market/core/distance';
import { errors } from '@city-market/core/errors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TotalBar } from '@/components/cart/total-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAddresses, useDeliveryAddresses } from '@/hooks/addresses';
import type { PlaceOrder } from '@/hooks/checkout';
import { useOnline } from '@/hooks/online';
import { addressMessages } from '@/i18n/messages/addresses';
import { cartMessages } from '@/i18n/messages/cart';
import { checkoutMessages } from '@/i18n/messages/checkout';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure, isRefusal } from '@/services/api-failure';
import { useLanguage } from '@/stores/preferences';
import { addAddressForCheckout } from './address-section';
import { usePaymentChoice, usePricing, type CheckoutProps } from './choices';

interface CheckoutFooterProps extends CheckoutProps {
  basket: BasketPreview;
  items: CartItem[];
  /** A line of the cart cannot be bought as it stands. */
  blocked: boolean;
  order: PlaceOrder;
}

/** Why the order cannot be placed as things stand, if it cannot. */
function useHindrance({ basket, choices, blocked }: CheckoutFooterProps): string | null {
  const t = useMessages(checkoutMessages);
  const cart = useMessages(cartMessages);
  const language = useLanguage();
  const online = useOnline();
  const { chosen } = useDeliveryAddresses();
  const { usable } = usePaymentChoice({ basket, choices });
  const obstacle = basket.groups.find((group) => group.obstacle)?.obstacle;
  const door = basket.kind === 'goods' ? chosen : undefined;

  if (!online) return t('offline');
  if (obstacle) return errors[obstacle][language];
  if (blocked) return cart('fixFirst');
  if (door && !basket.groups.every(({ seller }) => deliversTo(seller, door))) {
    return errors.outside_delivery_area[language];
  }
  return usable ? null : t('chooseMethod');
}

function refusalText(error: Error): string {
  return (isRefusal(error) && Object.values(error.fields)[0]) || describeFailure(error);
}

export function CheckoutFooter(props: CheckoutFooterProps): ReactElement {
  const { basket, choices, items, order } = props;
  const t = useMessages(checkoutMessages);
  const cart = useMessages(cartMessages);
  const addAddress = useMessages(addressMessages)('add');
  const addressesLoading = useAddresses().isPending;
  const { chosen } = useDeliveryAddresses();
  const { method } = usePaymentChoice(props);
  const { totalMinor, pointsUsed } = usePricing(props);
  const hindrance = useHindrance(props);
  const warning = hindrance ?? (order.error && refusalText(order.error));
  const confirmation = basket.kind === 'booking' ? 'book' : 'place';

  function place(): void {
    if (method === null) return;
    order.place({
      items,
      addressId: basket.needsAddress ? chosen?.id : undefined,
      paymentMethod: method,
      points: pointsUsed,
      expectedTotalMinor: totalMinor,
      note: choices.getState().note.trim() || undefined,
    });
  }

  return (
    <View className="gap-2">
      {warning ? <Notice tint={hindrance ? 'warning' : 'danger'}>{warning}</Notice> : null}
      <TotalBar label={cart('total')} minor={totalMinor}>
        {basket.needsAddress && !chosen ? (
          <Button
            className="grow"
            label={addAddress}
            loading={addressesLoading}
            onPress={addAddressForCheckout}
          />
        ) : (
          <Button
            className="grow"
            label={t(method === 'card' ? 'pay' : confirmation)}
            loading={order.isPending}
            disabled={hindrance !== null}
            onPress={place}
          />
        )}
      </TotalBar>
    </View>
  );
}
