import type { Product } from '@city-market/core/api/catalogue';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { useCartLine } from './use-cart-line';

/** A plus that becomes the cart's own stepper once the product is in it. */
export function QuickAdd({ product }: { product: Product }): ReactNode {
  const t = useMessages(productMessages);
  const { forSale, quantity, add, stepper } = useCartLine(product);
  if (!forSale) return null;
  if (quantity > 0) return <Stepper {...stepper} />;
  return (
    <IconButton
      icon="add"
      variant="solid"
      size="sm"
      label={t('addNamed', { title: product.title })}
      onPress={add}
    />
  );
}
