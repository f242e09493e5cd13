import type { ComponentProps, ReactNode } from 'react';
import { CartButton } from '@/components/products/cart-button';
import { LayoutSwitch } from '@/components/products/product-list';
import { Screen } from '@/components/ui/screen';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { FilteredList } from './filtered-list';
import { SearchWithin } from './search-within';

interface ListScreenProps extends ComponentProps<typeof FilteredList> {
  title: string;
  searchPlaceholder: string;
}

export function ListScreen({ title, searchPlaceholder, ...list }: ListScreenProps): ReactNode {
  const t = useMessages(productMessages);
  const count = list.browsing.list.firstPage?.total;
  return (
    <Screen
      title={title}
      // A blank line keeps the title from jumping when the count arrives.
      subtitle={count === undefined ? '\u00a0' : t('products', { count })}
      actions={
        <>
          <LayoutSwitch />
          <CartButton />
        </>
      }
      headerContent={<SearchWithin browsing={list.browsing} placeholder={searchPlaceholder} />}
      scroll={false}
    >
      <FilteredList {...list} />
    </Screen>
  );
}
