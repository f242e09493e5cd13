import type { Product, ProductDetail } from '@city-market/core/api/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CartButton } from '@/components/products/cart-button';
import { FloatingBar, useScrolledPast } from '@/components/products/floating-bar';
import { Heart } from '@/components/products/heart';
import { ProductRail } from '@/components/products/product-rail';
import { ProductReviews } from '@/components/reviews/public-reviews';
import { DeliveryTerms } from '@/components/sellers/delivery-terms';
import { SellerCard } from '@/components/sellers/seller-card';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { usePullToRefresh } from '@/components/ui/use-pull-to-refresh';
import { useAddresses } from '@/hooks/addresses';
import { useEarlyFavourites } from '@/hooks/favourites';
import { previewOf, useProduct, useSimilarProducts } from '@/hooks/products';
import { usePublicReviews } from '@/hooks/reviews';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useMessages } from '@/i18n/use-messages';
import { ApiFailure } from '@/services/api-failure';
import { rememberViewed } from '@/stores/browsing';
import { useColumnWidth } from '@/theme/layout';
import { BuyBar } from './buy-bar';
import { Description } from './description';
import { Gallery } from './gallery';
import { Summary } from './summary';

const photoShare = 0.45;
const barHeight = 110;

interface ProductPageProps {
  product: Product;
  detail: UseQueryResult<ProductDetail>;
  similar: Product[] | undefined;
}

function ProductPage({ product, detail, similar }: ProductPageProps): ReactNode {
  const t = useMessages(productDetailMessages);
  const tallest = Math.min(useColumnWidth(), useWindowDimensions().height * photoShare);
  const photoHeight = product.photos.length > 0 ? tallest : tallest * 0.6;
  const [scrolled, onScroll] = useScrolledPast(photoHeight - barHeight);
  useEffect(() => rememberViewed(product.id), [product.id]);
  return (
    <Screen
      header={null}
      scroll={false}
      footer={<BuyBar product={product} paused={detail.data?.seller.paused === true} />}
    >
      <FloatingBar title={product.title} solid={scrolled} variant="card">
        <Heart product={product} size="md" />
        <CartButton variant="card" />
      </FloatingBar>
      <ScrollView
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={32}
        refreshControl={usePullToRefresh(detail.refetch)}
      >
        <Gallery product={product} height={photoHeight} />
        <View className="-mt-6 gap-4 rounded-t-3xl bg-page px-4 pb-6 pt-2">
          <Summary product={product} />
          <QueryState compact query={detail} skeleton={<SkeletonRows count={2} />}>
            {({ seller }) => (
              <>
                {product.active && (
                  <Card>
                    <DeliveryTerms seller={seller} />
                  </Card>
                )}
                <SellerCard seller={seller} />
              </>
            )}
          </QueryState>
          {product.description ? (
            <View className="gap-2">
              <SectionHeading title={t('about')} />
              <Description text={product.description} />
            </View>
          ) : null}
          <ProductReviews productId={product.id} />
          <ProductRail title={t('similar')} products={similar} />
        </View>
      </ScrollView>
    </Screen>
  );
}

export function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useProduct(id);
  const similar = useSimilarProducts(id);
  // Asked now, or the sections that show them would have to wait for the product first.
  usePublicReviews({ kind: 'product', id });
  useAddresses();
  useEarlyFavourites();
  const [preview] = useState(() => previewOf(id));
  const withdrawn = detail.error instanceof ApiFailure && detail.error.status === 404;
  const product = detail.data ?? preview;
  if (product && !withdrawn)
    return <ProductPage product={product} detail={detail} similar={similar} />;
  return (
    <Screen>
      {detail.error ? (
        <ErrorState error={detail.error} onRetry={detail.refetch} />
      ) : (
        <>
          <Skeleton className="h-64 rounded-3xl" />
          <SkeletonRows count={3} />
        </>
      )}
    </Screen>
  );
}
