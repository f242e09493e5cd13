import type { CategoryOverview } from '@city-market/core/api/catalogue';
import {
  isCategory,
  shelfName,
  subcategoriesOf,
  type CategoryId,
} from '@city-market/core/taxonomy';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rail } from '@/components/carousel/rail';
import { countIn } from '@/components/filters/counts';
import { toggled } from '@/components/filters/filters';
import { ListScreen } from '@/components/filters/list-screen';
import { useBrowsing, type Browsing } from '@/components/filters/use-browsing';
import { ProductRail } from '@/components/products/product-rail';
import { SellerRail } from '@/components/sellers/seller-card';
import { MissingState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCategoryOverview } from '@/hooks/categories';
import { categoryMessages } from '@/i18n/messages/categories';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { ShelfTile } from './shelf-tile';
import { Trail } from './trail';

function Subcategories({
  category,
  browsing,
}: {
  category: CategoryId;
  browsing: Browsing;
}): ReactNode {
  const { filters, list, change } = browsing;
  const counts = list.firstPage?.facets?.subcategory;
  const isDeadEnd = (count: number | undefined): number => Number(count === 0);
  const stockedFirst = subcategoriesOf(category)
    .map((shelf) => ({ shelf, count: countIn(counts, shelf) }))
    .sort((first, second) => isDeadEnd(first.count) - isDeadEnd(second.count));
  if (stockedFirst[0]?.count === 0) return null;
  return (
    <Rail>
      {stockedFirst.map((tile) => (
        <ShelfTile
          key={tile.shelf}
          {...tile}
          checked={filters.subcategory.includes(tile.shelf)}
          onPress={() => change({ subcategory: toggled(filters.subcategory, tile.shelf) })}
          className="-mx-1 w-[74px]"
        />
      ))}
    </Rail>
  );
}

function Highlights({
  overview,
  onSeeDeals,
}: {
  overview: CategoryOverview;
  onSeeDeals: () => void;
}): ReactNode {
  const t = useMessages(categoryMessages);
  const name = shelfName(overview.id)[useLanguage()];
  if (overview.count === 0) return null;
  return (
    <View className="gap-3">
      <ProductRail title={t('dealsIn', { name })} products={overview.deals} onSeeAll={onSeeDeals} />
      <SellerRail title={t('bestStores')} sellers={overview.stores} />
      <SectionHeading title={t('allProducts')} className="mt-2" />
    </View>
  );
}

function Category({ id }: { id: CategoryId }): ReactNode {
  const t = useMessages(categoryMessages);
  const language = useLanguage();
  const browsing = useBrowsing({ category: id });
  const { filters, change } = browsing;
  const overview = useCategoryOverview(id, filters.city).data;
  const name = shelfName(id)[language];
  const [only] = filters.subcategory.length === 1 ? filters.subcategory : [];
  const title = only ? shelfName(only)[language] : name;
  const parent = only && { label: name, onPress: () => change({ subcategory: [] }) };
  return (
    <ListScreen
      browsing={browsing}
      title={title}
      searchPlaceholder={t('searchIn', { name: title })}
      top={
        <>
          <Trail parent={parent} here={title} />
          <Subcategories category={id} browsing={browsing} />
        </>
      }
      highlights={
        overview &&
        !browsing.narrowed && (
          <Highlights overview={overview} onSeeDeals={() => change({ onSale: true })} />
        )
      }
    />
  );
}

export function CategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (isCategory(id)) return <Category id={id} />;
  return (
    <Screen>
      <MissingState />
    </Screen>
  );
}
