import type { ReactNode } from 'react';
import { ProductList } from '@/components/products/product-list';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useHome } from '@/hooks/home';
import { useProducts } from '@/hooks/products';
import { refresh } from '@/services/query-client';
import { usePreferences } from '@/stores/preferences';
import { HomeHeader } from './home-header';
import { HomeSections } from './home-sections';
import { NoSellers } from './no-sellers';

function refreshHome(): Promise<void> {
  return refresh('home', 'products', 'viewed', 'services', 'events', 'reviews', 'me');
}

export function HomeScreen(): ReactNode {
  const city = usePreferences((preferences) => preferences.city) ?? undefined;
  const { data: home, error } = useHome(city);
  const newest = useProducts({ city });
  const failed = !home && error;
  if (failed || home?.sellerCount === 0) {
    return (
      <Screen tab header={<HomeHeader />} onRefresh={refreshHome}>
        {home ? (
          <NoSellers emptyCity={home.countrySellerCount > 0 ? city : undefined} />
        ) : (
          <ErrorState error={error} onRetry={refreshHome} />
        )}
      </Screen>
    );
  }
  return (
    <Screen tab header={<HomeHeader />} scroll={false}>
      <ProductList
        layout="grid"
        query={{ ...newest, refetch: refreshHome }}
        header={<HomeSections home={home} city={city} />}
        empty={null}
      />
    </Screen>
  );
}
