import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useCartCount } from '@/stores/cart';

export function openCart(): void {
  router.dismissTo('/cart');
}

/** The way to the cart from screens that cover the tab bar. */
export function CartButton({ variant = 'header' }: { variant?: 'header' | 'card' }): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <IconButton
      icon="cart-outline"
      label={t('tabCart')}
      variant={variant}
      badge={useCartCount()}
      onPress={openCart}
    />
  );
}
