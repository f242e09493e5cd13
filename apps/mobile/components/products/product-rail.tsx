import type { Product } from '@city-market/core/api/catalogue';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rail } from '@/components/carousel/rail';
import { ProductCard } from './product-card';

interface ProductRailProps {
  title: string;
  products: readonly Product[] | undefined;
  onSeeAll?: () => void;
}

export function ProductRail({ products = [], ...heading }: ProductRailProps): ReactNode {
  if (products.length === 0) return null;
  return (
    <Rail {...heading}>
      {products.map((product) => (
        <View key={product.id} className="w-[156px]">
          <ProductCard product={product} />
        </View>
      ))}
    </Rail>
  );
}
