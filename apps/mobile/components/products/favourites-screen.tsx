import type { ReactNode } from 'react';
import { goToTab } from '@/services/go-to-tab';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useFavourites } from '@/hooks/favourites';
import { filterMessages } from '@/i18n/messages/filters';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { CartButton } from './cart-button';
import { LayoutSwitch, ProductList } from './product-list';

export function FavouritesScreen(): ReactNode {
  const t = useMessages(productMessages);
  const filterText = useMessages(filterMessages);
  const favourites = useFavourites();
  const browse = {
    label: filterText('browseCategories'),
    onPress: () => goToTab('/categories'),
  };
  return (
    <Screen
      title={t('favourites')}
      actions={
        <>
          <LayoutSwitch />
          <CartButton />
        </>
      }
      scroll={false}
    >
      <ProductList
        query={favourites}
        empty={
          <EmptyState
            icon="heart-outline"
            tint="danger"
            title={t('noFavourites')}
            hint={t('noFavouritesHint')}
            action={browse}
          />
        }
      />
    </Screen>
  );
}
