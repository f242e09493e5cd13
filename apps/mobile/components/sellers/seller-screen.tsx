import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Results } from '@/components/filters/filtered-list';
import { QuickFilters } from '@/components/filters/quick-filters';
import { SearchWithin } from '@/components/filters/search-within';
import { useBrowsing } from '@/components/filters/use-browsing';
import { ServicesAndEvents } from '@/components/listings/shelves';
import { CartButton } from '@/components/products/cart-button';
import { FloatingBar, useScrolledPast } from '@/components/products/floating-bar';
import { LayoutSwitch } from '@/components/products/product-list';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { useAddresses } from '@/hooks/addresses';
import { useSeller } from '@/hooks/sellers';
import { productMessages } from '@/i18n/messages/products';
import { sellerListMessages } from '@/i18n/messages/sellers';
import { useMessages } from '@/i18n/use-messages';
import { SellerProfile } from './seller-profile';

const bannerHeight = 24;

export function SellerScreen(): ReactNode {
  const t = useMessages(sellerListMessages);
  const productText = useMessages(productMessages);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSeller(id);
  const browsing = useBrowsing({ sellerId: id });
  const [scrolled, onScroll] = useScrolledPast(bannerHeight);
  // The delivery terms need these, and would otherwise ask only once the seller has loaded.
  useAddresses();
  const seller = query.data;
  if (!seller && query.error) {
    return (
      <Screen>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }

  const count = browsing.list.firstPage?.total;
  const asked = browsing.narrowed || browsing.applied.length > 0;
  const sellsGoods = seller?.kind === 'store' || asked || Boolean(count);
  const top = (
    <View className="gap-3">
      <SellerProfile seller={seller} />
      <View className="-mx-4 gap-3">
        <ServicesAndEvents sellerId={id} />
      </View>
      {sellsGoods && (
        <View className="gap-1">
          <View className="flex-row items-center">
            <SectionHeading
              title={count === undefined ? '' : productText('products', { count })}
              className="flex-1"
            />
            <LayoutSwitch variant="card" />
          </View>
          <SearchWithin browsing={browsing} placeholder={t('searchStore')} />
          <QuickFilters browsing={browsing} className="-mx-4" />
        </View>
      )}
    </View>
  );
  return (
    <Screen header={null} scroll={false}>
      <FloatingBar title={seller?.name ?? ''} solid={scrolled} variant="header">
        <CartButton />
      </FloatingBar>
      <Results
        browsing={browsing}
        top={top}
        onScroll={onScroll}
        {...(!sellsGoods && { empty: null })}
      />
    </Screen>
  );
}
