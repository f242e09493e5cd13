import { priceBasket } from '@city-market/core/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSignIn } from '@/components/auth/use-sign-in';
import { Button } from '@/components/ui/button';
import { Price } from '@/components/ui/price';
import { Text } from '@/components/ui/text';
import { dismissReorderNotes } from '@/hooks/cart';
import { useOnline } from '@/hooks/online';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { acceptPrices } from '@/stores/cart';
import type { ReviewedCart } from './review-cart';

export function CartFooter({ cart }: { cart: ReviewedCart }): ReactElement {
  const t = useMessages(cartMessages);
  const online = useOnline();
  const signIn = useSignIn();
  const pricing = cart.basket && priceBasket(cart.basket, { paymentMethod: null, points: 0 });
  const held = !online || cart.blocked;

  function checkOut(): void {
    acceptPrices(cart.basket?.groups.flatMap((group) => group.lines) ?? []);
    dismissReorderNotes();
    signIn(() => router.push('/checkout'));
  }

  return (
    <View className="gap-2">
      {held && (
        <Text variant="caption" tone={online ? 'danger' : 'warning'}>
          {t(online ? 'fixFirst' : 'offline')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View>
          <Text variant="caption" tone="muted">
            {t(pricing ? 'total' : 'subtotal')}
          </Text>
          <Price minor={pricing?.totalMinor ?? cart.subtotalMinor} tone="ink" />
        </View>
        <Button className="grow" label={t('checkout')} disabled={held} onPress={checkOut} />
      </View>
    </View>
  );
}
