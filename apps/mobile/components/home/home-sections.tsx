import type { Home } from '@city-market/core/api/catalogue';
import { shelfName, type CategoryId } from '@city-market/core/taxonomy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryGrid } from '@/components/categories/category-grid';
import { HomeEvents, HomeServices } from '@/components/listings/shelves';
import { ProductRail } from '@/components/products/product-rail';
import { ReviewInvites } from '@/components/reviews/review-invites';
import { SellerRail } from '@/components/sellers/seller-card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Skeleton } from '@/components/ui/skeleton';
import { categoryMessages } from '@/i18n/messages/categories';
import { homeMessages } from '@/i18n/messages/home';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { usePlaceLabel } from './city-picker';
import { DealCarousel } from './deal-carousel';
import { RecentlyViewed } from './recently-viewed';

const bannerCount = 5;

interface HomeSectionsProps {
  /** Undefined while it loads. The sections that fetch for themselves do not wait for it. */
  home: Home | undefined;
  city: string | undefined;
}

export function HomeSections({ home, city }: HomeSectionsProps): ReactNode {
  const t = useMessages(homeMessages);
  const categoryText = useMessages(categoryMessages);
  const language = useLanguage();
  const place = usePlaceLabel();
  const best = home?.deals.find(({ category }) => category === null)?.items ?? [];
  const openDeals = (category?: CategoryId): void =>
    router.push({ pathname: '/deals', params: { category, city } });
  const [firstAisle, ...otherAisles] = (home?.deals ?? []).flatMap(({ category, items }) =>
    category ? (
      <ProductRail
        key={category}
        title={categoryText('dealsIn', { name: shelfName(category)[language] })}
        products={items}
        onSeeAll={() => openDeals(category)}
      />
    ) : (
      []
    ),
  );
  return (
    <View className="-mx-4 -mt-1.5 gap-4">
      <View className="gap-4 px-4">
        {home ? (
          <DealCarousel deals={best.slice(0, bannerCount)} />
        ) : (
          <Skeleton className="mb-4 h-[164px] rounded-3xl" />
        )}
        <View className="gap-1">
          <SectionHeading
            title={t('shopByCategory')}
            onSeeAll={() => router.navigate('/categories')}
          />
          <CategoryGrid counts={home?.categories} city={city} />
        </View>
        <ProductRail
          title={t('moreDeals')}
          products={best.slice(bannerCount)}
          onSeeAll={openDeals}
        />
        <SellerRail
          title={categoryText('bestStores')}
          sellers={home?.topSellers}
          onSeeAll={() => router.push('/sellers')}
        />
        <RecentlyViewed />
        {firstAisle}
      </View>
      <ReviewInvites />
      <HomeServices />
      <HomeEvents />
      <View className="gap-4 px-4">
        {otherAisles}
        {home?.productCount !== 0 && <SectionHeading title={t('newIn', { place })} />}
      </View>
    </View>
  );
}
