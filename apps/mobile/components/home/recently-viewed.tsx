import type { ReactNode } from 'react';
import { ProductRail } from '@/components/products/product-rail';
import { useProductsStillSold } from '@/hooks/products';
import { homeMessages } from '@/i18n/messages/home';
import { useMessages } from '@/i18n/use-messages';
import { useHistory } from '@/stores/browsing';

export function RecentlyViewed(): ReactNode {
  const t = useMessages(homeMessages);
  const products = useProductsStillSold(useHistory((history) => history.viewedIds));
  return <ProductRail title={t('recentlyViewed')} products={products} />;
}
