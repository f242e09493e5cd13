import type { Product } from '@city-market/core/api/catalogue';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Price } from '@/components/ui/price';
import { Stars } from '@/components/ui/stars';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useColumnWidth } from '@/theme/layout';
import { ConditionBadge, GoldMark, SaleBadge, StockBadge } from './badges';
import { Heart } from './heart';
import { openProduct } from './open-product';
import { ProductPhoto } from './product-photo';
import { QuickAdd } from './quick-add';

interface ProductCardProps {
  product: Product;
}

const frame = 'grow overflow-hidden rounded-[20px] border border-line bg-card';
const roomyColumn = 380;

function Facts({ product, children }: ProductCardProps & { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <ConditionBadge product={product} />
      {product.ratingCount > 0 && <Stars compact rating={product.rating} size={13} />}
      {children}
    </View>
  );
}

function SellerLine({ product }: ProductCardProps): ReactNode {
  return (
    <View className="min-h-[18px] flex-row items-center gap-1">
      {product.seller.tier === 'gold' && <GoldMark />}
      <Text variant="micro" tone="muted" numberOfLines={1} className="shrink">
        {product.seller.name}
      </Text>
    </View>
  );
}

function CardPrice({ product }: ProductCardProps): ReactNode {
  return (
    <Price
      minor={product.effectivePriceMinor}
      wasMinor={product.priceMinor}
      currency={product.currency}
      size={useColumnWidth() < roomyColumn ? 'sm' : 'md'}
    />
  );
}

function photoLook(product: Product, shape: string): string {
  return cx(shape, (!product.active || product.stock === 0) && 'opacity-50');
}

// The heart and the plus lie over the link, not in it: a control may not hold another.
export const ProductCard = memo(function ProductCard({ product }: ProductCardProps): ReactNode {
  return (
    <View testID="product-card" className={frame}>
      <Tappable role="link" onPress={() => openProduct(product)} className="grow">
        <ProductPhoto product={product} className={photoLook(product, 'aspect-[8/7] w-full')} />
        <View className="grow gap-1.5 p-2.5">
          <Text variant="label" bold numberOfLines={2}>
            {product.title}
          </Text>
          <View className="mt-auto gap-1.5">
            <CardPrice product={product} />
            <Facts product={product} />
            <SellerLine product={product} />
          </View>
        </View>
        <SaleBadge product={product} className="absolute start-2 top-2.5" />
      </Tappable>
      <View
        pointerEvents="box-none"
        className="absolute top-0 aspect-[8/7] w-full items-end justify-between p-0.5"
      >
        <Heart product={product} />
        <View
          pointerEvents="box-none"
          className="min-h-11 w-full flex-row items-center justify-end"
        >
          <QuickAdd product={product}>
            <View pointerEvents="none" className="flex-1 ps-1.5">
              <StockBadge product={product} />
            </View>
          </QuickAdd>
        </View>
      </View>
    </View>
  );
});

export const ProductRow = memo(function ProductRow({ product }: ProductCardProps): ReactNode {
  return (
    <View testID="product-card" className={frame}>
      <Tappable role="link" onPress={() => openProduct(product)} className="flex-row">
        <ProductPhoto product={product} className={photoLook(product, 'min-h-[132px] w-[122px]')} />
        <View className="flex-1 justify-between gap-1.5 p-2.5">
          <View className="me-8">
            <Text variant="label" bold numberOfLines={2}>
              {product.title}
            </Text>
          </View>
          <CardPrice product={product} />
          <Facts product={product}>
            <StockBadge product={product} />
          </Facts>
          <SellerLine product={product} />
        </View>
        <SaleBadge product={product} className="absolute start-2 top-2" />
      </Tappable>
      <Heart product={product} className="absolute end-0.5 top-0.5" />
      <View pointerEvents="box-none" className="absolute bottom-0.5 start-0 w-[120px] items-end">
        <QuickAdd product={product} />
      </View>
    </View>
  );
});
