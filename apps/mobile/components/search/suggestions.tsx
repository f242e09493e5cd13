import { cityName } from '@city-market/core/cities';
import { shelfName } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { openShelf } from '@/components/categories/open-shelf';
import { ShelfPicture } from '@/components/categories/shelf-picture';
import { openProduct } from '@/components/products/open-product';
import { ProductPhoto } from '@/components/products/product-photo';
import { openSeller } from '@/components/sellers/seller-card';
import { SellerLogo } from '@/components/sellers/seller-logo';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListGroup } from '@/components/ui/list-row';
import { useSuggestions } from '@/hooks/products';
import { useSettled } from '@/hooks/settled';
import { productMessages } from '@/i18n/messages/products';
import { searchMessages } from '@/i18n/messages/search';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { rememberSearch } from '@/stores/browsing';
import { useLanguage } from '@/stores/preferences';
import { SuggestionRow } from './suggestion-row';

const pauseMs = 150;

function Group({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  return children.length > 0 && <ListGroup title={title}>{children}</ListGroup>;
}

export function Suggestions({
  q,
  onSearch,
}: {
  q: string;
  onSearch: (q: string) => void;
}): ReactNode {
  const t = useMessages(searchMessages);
  const productText = useMessages(productMessages);
  const format = useFormat();
  const language = useLanguage();
  const {
    products = [],
    categories = [],
    stores = [],
  } = useSuggestions(useSettled(q, pauseMs)) ?? {};
  const follow = (open: () => void) => (): void => {
    Keyboard.dismiss();
    rememberSearch(q);
    open();
  };
  return (
    <>
      <ListGroup>
        <SuggestionRow
          picture={<IconDisc name="search" tint="brand" />}
          title={t('searchFor', { q })}
          onPress={() => onSearch(q)}
        />
      </ListGroup>
      <Group title={t('categories')}>
        {categories.map(({ category, subcategory, count }) => {
          const shelf = subcategory ?? category;
          return (
            <SuggestionRow
              key={shelf}
              picture={<ShelfPicture shelf={shelf} size={36} />}
              title={shelfName(shelf)[language]}
              detail={productText('products', { count })}
              onPress={follow(() => openShelf(shelf))}
            />
          );
        })}
      </Group>
      <Group title={t('products')}>
        {products.map((product) => (
          <SuggestionRow
            key={product.id}
            picture={<ProductPhoto product={product} className="h-11 w-11 rounded-xl" />}
            title={product.title}
            detail={format.money(product.effectivePriceMinor, product.currency)}
            onPress={follow(() => openProduct(product))}
          />
        ))}
      </Group>
      <Group title={t('stores')}>
        {stores.map((seller) => (
          <SuggestionRow
            key={seller.id}
            picture={<SellerLogo seller={seller} size={44} />}
            title={seller.name}
            detail={cityName(seller.city, language)}
            onPress={follow(() => openSeller(seller))}
          />
        ))}
      </Group>
    </>
  );
}
