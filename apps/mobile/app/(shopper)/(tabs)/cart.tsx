import type { ReactElement } from 'react';
import { CartContents } from '@/components/cart/cart-contents';
import { CartFooter } from '@/components/cart/cart-footer';
import { reviewCart } from '@/components/cart/review-cart';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { oneOfEach, usePreview } from '@/hooks/cart';
import { useOnline } from '@/hooks/online';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { clearCart, useCart } from '@/stores/cart';

export default function CartScreen(): ReactElement {
  const t = useMessages(cartMessages);
  const online = useOnline();
  const lines = useCart((cart) => cart.lines);
  const preview = usePreview(oneOfEach(lines));
  const cart = reviewCart(lines, preview.data);
  const filled = lines.length > 0;

  async function empty(): Promise<void> {
    const question = { title: t('emptyQuestion'), action: t('empty'), destructive: true };
    if (await confirm(question)) clearCart();
  }

  return (
    <Screen
      tab
      title={t('title')}
      actions={
        filled && (
          <IconButton variant="header" icon="trash-outline" label={t('empty')} onPress={empty} />
        )
      }
      footer={filled ? <CartFooter cart={cart} /> : undefined}
      onRefresh={filled ? preview.refetch : undefined}
    >
      <CartContents
        cart={cart}
        onRecheck={preview.isError && online ? preview.refetch : undefined}
      />
    </Screen>
  );
}
