import type { Product } from '@city-market/core/api/catalogue';
import { limits } from '@city-market/core/limits';
import { selectionAsync } from 'expo-haptics';
import { toast } from '@/components/ui/toast';
import { useMe } from '@/hooks/me';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { addToCart, setCartQuantity, useCartQuantity } from '@/stores/cart';

interface CartLineControls {
  /** Nobody buys from their own business. */
  isOwn: boolean;
  forSale: boolean;
  quantity: number;
  add: () => void;
  stepper: {
    value: number;
    max: number;
    label: string;
    onChange: (quantity: number) => void;
    onRemove: () => void;
  };
}

export function useCartLine(product: Product): CartLineControls {
  const t = useMessages(productMessages);
  const quantity = useCartQuantity(product.id);
  const isOwn = useMe().data?.sellerId === product.sellerId;
  return {
    isOwn,
    forSale: product.active && product.stock > 0 && !isOwn,
    quantity,
    add: () => {
      if (addToCart(product)) void selectionAsync();
      else toast.error(t('cartFull'));
    },
    stepper: {
      value: quantity,
      max: Math.min(product.stock, limits.quantity),
      label: product.title,
      onChange: (next) => setCartQuantity(product.id, next),
      onRemove: () => setCartQuantity(product.id, 0),
    },
  };
}
