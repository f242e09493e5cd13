import type { Product } from '@city-market/core/api/catalogue';
import { photoOf } from '@city-market/core/photos';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShelfPicture } from '@/components/categories/shelf-picture';
import { cx } from '@/components/ui/cx';
import { Photo } from '@/components/ui/photo';

interface ProductPhotoProps {
  product: Pick<Product, 'photos' | 'category' | 'subcategory'>;
  className: string;
}

/** The card-sized cover photo. A product without one shows its shelf's picture, faintly. */
export function ProductPhoto({ product, className }: ProductPhotoProps): ReactNode {
  const [cover] = product.photos;
  if (cover) {
    const { cardPath, thumbhash } = photoOf(cover);
    return <Photo path={cardPath} placeholder={thumbhash} className={className} />;
  }
  return (
    <View className={cx('items-center justify-center overflow-hidden bg-raised', className)}>
      <View className="opacity-40">
        <ShelfPicture shelf={product.subcategory ?? product.category} size={44} />
      </View>
    </View>
  );
}
