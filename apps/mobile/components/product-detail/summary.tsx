import type { Product } from '@city-market/core/api/catalogue';
import { pointsEarnedOn } from '@city-market/core/points';
import { stockLevel } from '@city-market/core/products';
import { conditions, shelfName } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openShelf } from '@/components/categories/open-shelf';
import { EarnHint } from '@/components/points/earn-hint';
import { ConditionBadge, SaleBadge, StockBadge } from '@/components/products/badges';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Price } from '@/components/ui/price';
import { Stars } from '@/components/ui/stars';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';

function Offer({ product }: { product: Product }): ReactNode {
  const t = useMessages(productDetailMessages);
  const format = useFormat();
  const language = useLanguage();
  const points = pointsEarnedOn(product.effectivePriceMinor, useCountry());
  const saving = product.priceMinor - product.effectivePriceMinor;
  return (
    <>
      <View className="gap-1">
        <Price
          size="lg"
          minor={product.effectivePriceMinor}
          wasMinor={product.priceMinor}
          currency={product.currency}
        />
        {saving > 0 && (
          <View className="flex-row flex-wrap items-center gap-2">
            <SaleBadge product={product} />
            <Text variant="caption" bold tone="danger">
              {t('youSave', { amount: format.money(saving, product.currency) })}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {stockLevel(product.stock) === 'plenty' && (
          <Badge
            tint="brand"
            icon="checkmark"
            label={t('inStockCount', { count: product.stock })}
          />
        )}
        <StockBadge product={product} />
        <ConditionBadge product={product} />
        <Text variant="caption" tone="muted" className="shrink">
          {conditions[product.condition].meaning[language]}
        </Text>
      </View>
      {points > 0 && product.stock > 0 && <EarnHint points={points} estimate />}
    </>
  );
}

/** Everything here is on the product's card too, so it is drawn before the server answers. */
export function Summary({ product }: { product: Product }): ReactNode {
  const t = useMessages(productDetailMessages);
  const shelf = product.subcategory ?? product.category;
  return (
    <View className="gap-3">
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Tappable
            role="link"
            onPress={() => openShelf(shelf)}
            className="min-h-11 shrink flex-row items-center gap-0.5"
          >
            <Text variant="caption" bold tone="brand">
              {shelfName(shelf)[useLanguage()]}
            </Text>
            <Icon name="chevron-forward" size={13} tone="brand" />
          </Tappable>
          {product.ratingCount > 0 && <Stars rating={product.rating} count={product.ratingCount} />}
        </View>
        <Text heading selectable variant="title">
          {product.title}
        </Text>
      </View>
      {product.active ? <Offer product={product} /> : <Notice>{t('noLongerSoldHint')}</Notice>}
    </View>
  );
}
