import type { WayOut } from '@city-market/core/api/catalogue';
import { shelfName } from '@city-market/core/taxonomy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goToTab } from '@/services/go-to-tab';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useProducts } from '@/hooks/products';
import { filterMessages } from '@/i18n/messages/filters';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { cleared, productQuery, type FilterChange } from './filters';
import type { Browsing } from './use-browsing';

const changes: Record<WayOut['drop'], FilterChange> = {
  subcategory: { subcategory: [] },
  category: { category: [], subcategory: [] },
  condition: { condition: [] },
  price: { min: undefined, max: undefined },
  onSale: { onSale: false },
  city: { city: undefined },
  soldOut: { includeSoldOut: true },
  filters: cleared,
  q: { q: '' },
};

/** The server takes a page's own category or sale for a filter, but there it cannot be dropped. */
function useWaysOut({ list, filters, applied, scope }: Browsing): WayOut[] {
  const locked: Partial<Record<WayOut['drop'], unknown>> = {
    category: scope.category,
    onSale: scope.onSale,
    filters: scope.category ?? scope.onSale,
  };
  const ways = list.firstPage?.waysOut?.filter(({ drop }) => !locked[drop]) ?? [];
  const stuck = ways.length === 0 && applied.length > 0;
  const unfiltered = useProducts(productQuery({ ...filters, ...cleared }, scope), stuck);
  const count = unfiltered.isPlaceholderData ? 0 : unfiltered.firstPage?.total;
  return stuck && count ? [{ drop: 'filters', count }] : ways;
}

function WayOutRow({
  way: { drop, count },
  browsing,
}: {
  way: WayOut;
  browsing: Browsing;
}): ReactNode {
  const t = useMessages(filterMessages);
  const productText = useMessages(productMessages);
  const language = useLanguage();
  const { filters, applied } = browsing;
  const dropped =
    drop === 'category'
      ? filters.category.map((id) => shelfName(id)[language])
      : applied.filter(({ filter }) => filter === drop).map(({ label }) => label);
  const titles: Partial<Record<WayOut['drop'], string>> = {
    soldOut: t('soldOutToo'),
    filters: t('dropAll'),
    q: t('dropSearch', { q: filters.q }),
  };
  return (
    <ListRow
      icon={drop === 'soldOut' ? 'eye-outline' : 'close'}
      tint="brand"
      title={titles[drop] ?? t('drop', { label: dropped.join(' / ') })}
      subtitle={productText('products', { count })}
      onPress={() => browsing.change(changes[drop])}
    />
  );
}

/** Never a dead end: what to drop and how much that brings back, or somewhere else to look. */
export function NoResults({ browsing }: { browsing: Browsing }): ReactNode {
  const t = useMessages(filterMessages);
  const { filters, applied, scope } = browsing;
  const { q } = filters;
  const ways = useWaysOut(browsing);
  const filtered = applied.length > 0;
  const plain = q
    ? { title: t('noMatchesFor', { q }), hint: t('trySpelling') }
    : { title: t('nothingListed') };
  const words = filtered
    ? { title: t('noMatches'), hint: ways.length > 0 ? t('dropOne') : undefined }
    : plain;
  const elsewhere =
    q && Object.keys(scope).length > 0
      ? {
          label: t('searchEverywhere'),
          onPress: () => router.push({ pathname: '/search', params: { q } }),
        }
      : { label: t('browseCategories'), onPress: () => goToTab('/categories') };
  return (
    <View className="gap-3">
      <EmptyState compact icon="search" tint="brand" {...words} />
      {ways.length > 0 && (
        <ListGroup>
          {ways.map((way) => (
            <WayOutRow key={way.drop} way={way} browsing={browsing} />
          ))}
        </ListGroup>
      )}
      <Button {...elsewhere} variant="secondary" />
    </View>
  );
}
