import type { Seller } from '@city-market/core/api/sellers';
import { photoOf } from '@city-market/core/photos';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Photo } from '@/components/ui/photo';

interface SellerLogoProps {
  seller: Pick<Seller, 'name' | 'logoPath'>;
  size: number;
}

export function SellerLogo({ seller, size }: SellerLogoProps): ReactNode {
  if (!seller.logoPath) return <Avatar name={seller.name} size={size} />;
  const { cardPath, thumbhash } = photoOf(seller.logoPath);
  return (
    <Photo
      path={cardPath}
      placeholder={thumbhash}
      icon="storefront-outline"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
