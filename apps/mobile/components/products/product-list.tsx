import type { Product } from '@city-market/core/api/catalogue';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { useEarlyFavourites } from '@/hooks/favourites';
import { commonMessages } from '@/i18n/messages/common';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { switchListLayout, useListLayout } from '@/stores/browsing';
import { ProductCard, ProductRow } from './product-card';

function GridSkeleton(): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {[0, 1, 2].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[0, 1].map((column) => (
            <View
              key={column}
              className="flex-1 gap-3 overflow-hidden rounded-[20px] border border-line bg-card pb-4"
            >
              <Skeleton className="aspect-[8/7] w-full" />
              <Skeleton className="mx-2.5 h-4 rounded-lg" />
              <Skeleton className="mx-2.5 h-4 w-1/2 rounded-lg" />
              <Skeleton className="mx-2.5 h-3 w-2/3 rounded-lg" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const layouts = {
  grid: {
    columns: 2,
    Item: ProductCard,
    skeleton: <GridSkeleton />,
  },
  list: {
    columns: 1,
    Item: ProductRow,
    skeleton: <SkeletonRows count={6} />,
  },
};

export type ProductListProps = Omit<ComponentProps<typeof PagedList<Product>>, 'renderItem'> & {
  /** The shopper's own choice when left out. */
  layout?: keyof typeof layouts;
  /** Fades products that are about to be replaced. */
  outdated?: boolean;
};

export function ProductList({ layout, outdated, ...list }: ProductListProps): ReactNode {
  useEarlyFavourites();
  const remembered = useListLayout((state) => state.layout);
  const shown = layout ?? remembered;
  const { Item, ...shape } = layouts[shown];
  const renderItem = (product: Product): ReactNode => (
    <View aria-busy={outdated} className="grow" style={{ opacity: outdated ? 0.5 : 1 }}>
      <Item product={product} />
    </View>
  );
  return <PagedList key={shown} {...shape} {...list} renderItem={renderItem} />;
}

export function LayoutSwitch({ variant = 'header' }: { variant?: 'header' | 'card' }): ReactNode {
  const t = useMessages(filterMessages);
  const isGrid = useListLayout((state) => state.layout === 'grid');
  return (
    <IconButton
      icon={isGrid ? 'list' : 'grid-outline'}
      label={t(isGrid ? 'showAsList' : 'showAsGrid')}
      variant={variant}
      onPress={switchListLayout}
    />
  );
}
