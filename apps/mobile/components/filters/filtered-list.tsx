import type { Product } from '@city-market/core/api/catalogue';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProductList, type ProductListProps } from '@/components/products/product-list';
import { Notice } from '@/components/ui/notice';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { AppliedChips } from './applied-chips';
import { productQuery } from './filters';
import { NoResults } from './no-results';
import { ReversedPriceNotice } from './price-filter';
import { QuickFilters } from './quick-filters';
import type { Browsing } from './use-browsing';

interface FilteredListProps {
  browsing: Browsing;
  /** These scroll with the list, before and after the applied filters. */
  top?: ReactNode;
  highlights?: ReactNode;
}

type ResultsProps = FilteredListProps &
  Partial<Pick<ProductListProps, 'onScroll' | 'listRef' | 'empty'>>;

/** The one product list: search, a category, the deals and a seller's page all show this. */
export function Results({ browsing, top, highlights, ...listProps }: ResultsProps): ReactNode {
  const t = useMessages(filterMessages);
  const { list, filters, change } = browsing;
  const corrected = list.firstPage?.correctedQuery;
  const outdated = list.isPlaceholderData;
  const header = (
    <View className="-mb-1 -mt-2 gap-1.5">
      {top}
      <AppliedChips browsing={browsing} />
      <ReversedPriceNotice filters={filters} change={change} />
      {corrected && !outdated ? (
        <Notice tint="info" icon="sparkles">
          {t('corrected', { q: corrected })}
        </Notice>
      ) : null}
      {highlights}
    </View>
  );
  return (
    <ProductList
      // The last filters' products stay while the next load, but their "no results" must not.
      query={outdated && list.items.length === 0 ? { ...list, data: undefined } : list}
      outdated={outdated}
      header={header}
      empty={<NoResults browsing={browsing} />}
      {...listProps}
    />
  );
}

/** Results under a fixed row of filters. New choices start from the top. */
export function FilteredList(props: FilteredListProps): ReactNode {
  const { browsing } = props;
  const listRef = useRef<FlashListRef<Product>>(null);
  const asked = JSON.stringify(productQuery(browsing.filters, browsing.scope));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);
  return (
    <>
      <QuickFilters browsing={browsing} className="border-b border-line py-1" />
      <Results {...props} listRef={listRef} />
    </>
  );
}
