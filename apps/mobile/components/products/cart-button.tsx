import type { ReactNode } from 'react';
import { goToTab } from '@/services/go-to-tab';
import { IconButton } from '@/components/ui/icon-button';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useCartCount } from '@/stores/cart';

export function openCart(): void {
  goToTab('/cart');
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
