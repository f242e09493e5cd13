import { priceBasket } from '@city-market/core/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSignIn } from '@/components/auth/use-sign-in';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { dismissReorderNotes } from '@/hooks/cart';
import { useOnline } from '@/hooks/online';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { acceptPrices } from '@/stores/cart';
import type { ReviewedCart } from './review-cart';
import { TotalBar } from './total-bar';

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
      <TotalBar
        label={t(pricing ? 'total' : 'subtotal')}
        minor={pricing?.totalMinor ?? cart.subtotalMinor}
      >
        <Button className="grow" label={t('checkout')} disabled={held} onPress={checkOut} />
      </TotalBar>
    </View>
  );
}
