import type { Product } from '@city-market/core/api/catalogue';
import { stockLevel } from '@city-market/core/products';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SaleBadge, StockBadge } from '@/components/products/badges';
import { ProductPhoto } from '@/components/products/product-photo';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Price } from '@/components/ui/price';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useOwnProducts, type OwnProductFilters } from '@/hooks/seller-products';
import { useSettled } from '@/hooks/settled';
import { commonMessages } from '@/i18n/messages/common';
import { productMessages } from '@/i18n/messages/products';
import { sellerProductMessages } from '@/i18n/messages/seller-products';
import { useMessages } from '@/i18n/use-messages';

const stockFilters = [undefined, 'low', 'sold_out'] as const;

function OwnProductCard({ product }: { product: Product }): ReactNode {
  const t = useMessages(sellerProductMessages);
  const { id, stock, rating, ratingCount } = product;
  const wasMinor = product.salePriceMinor === null ? undefined : product.priceMinor;
  return (
    <Card
      flush
      className="flex-row gap-3 p-3"
      onPress={() => router.push(`/seller/products/${id}`)}
    >
      <ProductPhoto product={product} className="h-20 w-20 rounded-2xl" />
      <View className="flex-1 justify-center gap-1">
        <Text bold numberOfLines={2}>
          {product.title}
        </Text>
        <Price
          minor={product.effectivePriceMinor}
          wasMinor={wasMinor}
          currency={product.currency}
          size="sm"
        />
        <View className="flex-row flex-wrap items-center gap-1.5">
          {stockLevel(stock) === 'plenty' ? (
            <Badge label={t('inStock', { stock })} />
          ) : (
            <StockBadge product={product} />
          )}
          <SaleBadge product={product} />
          {ratingCount > 0 && <Stars compact rating={rating} count={ratingCount} />}
        </View>
      </View>
    </Card>
  );
}

export function OwnProductList(): ReactNode {
  const t = useMessages(sellerProductMessages);
  const common = useMessages(commonMessages);
  const productText = useMessages(productMessages);
  const [typed, setTyped] = useState('');
  const [stock, setStock] = useState<OwnProductFilters['stock']>();
  const q = useSettled(typed.trim(), 300);
  const products = useOwnProducts({ q, stock });
  const count = products.firstPage?.total;
  const add = { label: t('addProduct'), onPress: () => router.push('/seller/products/new') };

  const filters = (
    <View className="gap-1">
      <SearchField value={typed} onChangeText={setTyped} placeholder={t('search')} />
      <ChipRow wrap>
        {stockFilters.map((level) => (
          <Chip
            key={level ?? 'all'}
            onHeader
            label={level ? t(`stock_${level}`) : common('all')}
            selected={level === stock}
            onPress={() => setStock(level)}
          />
        ))}
      </ChipRow>
    </View>
  );
  const empty =
    q || stock ? (
      <EmptyState icon="search-outline" title={t('noMatch')} hint={t('noMatchHint')} />
    ) : (
      <EmptyState icon="cube-outline" title={t('none')} hint={t('noneHint')} action={add} />
    );
  return (
    <Screen
      title={t('myProducts')}
      subtitle={count === undefined ? undefined : productText('products', { count })}
      scroll={false}
      actions={<IconButton variant="header" icon="add" {...add} />}
      headerContent={filters}
    >
      <PagedList
        query={products}
        renderItem={(product) => <OwnProductCard product={product} />}
        empty={empty}
      />
    </Screen>
  );
}
