import type { Product } from '@city-market/core/api/catalogue';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { useCartLine } from './use-cart-line';

interface QuickAddProps {
  product: Product;
  /** Sits beside the plus, and gives its room up to the stepper. */
  children?: ReactNode;
}

/** A plus that becomes the cart's own stepper once the product is in it. */
export function QuickAdd({ product, children }: QuickAddProps): ReactNode {
  const t = useMessages(productMessages);
  const { forSale, quantity, add, stepper } = useCartLine(product);
  if (forSale && quantity > 0) return <Stepper {...stepper} />;
  const label = t('addNamed', { title: product.title });
  return (
    <>
      {children}
      {forSale && <IconButton icon="add" variant="solid" size="sm" label={label} onPress={add} />}
    </>
  );
}
