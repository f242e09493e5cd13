import type { Product } from '@city-market/core/api/catalogue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openCart } from '@/components/products/cart-button';
import { useCartLine } from '@/components/products/use-cart-line';
import { Button } from '@/components/ui/button';
import { Stepper } from '@/components/ui/stepper';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';

export function BuyBar({ product, paused }: { product: Product; paused: boolean }): ReactNode {
  const t = useMessages(productDetailMessages);
  const productText = useMessages(productMessages);
  const { isOwn, forSale, quantity, add, stepper } = useCartLine(product);
  if (isOwn && product.active) {
    const edit = (): void => router.push(`/seller/products/${product.id}`);
    return (
      <Button label={t('editListing')} icon="create-outline" variant="secondary" onPress={edit} />
    );
  }
  if (!forSale) {
    const reason = productText(product.active ? 'soldOut' : 'noLongerSold');
    return <Button label={reason} variant="outline" disabled onPress={add} />;
  }
  if (quantity === 0) {
    return <Button label={t('addToCart')} icon="cart-outline" disabled={paused} onPress={add} />;
  }
  return (
    <View className="flex-row items-center gap-3">
      <Stepper {...stepper} />
      <Button label={t('viewCart')} onPress={openCart} className="flex-1" />
    </View>
  );
}
