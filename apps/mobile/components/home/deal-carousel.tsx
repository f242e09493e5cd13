import type { Product } from '@city-market/core/api/catalogue';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dots } from '@/components/carousel/dots';
import { Eased } from '@/components/carousel/eased';
import { Pager } from '@/components/carousel/pager';
import { categoryTints } from '@/components/categories/shelf-tile';
import { SaleBadge } from '@/components/products/badges';
import { openProduct } from '@/components/products/open-product';
import { ProductPhoto } from '@/components/products/product-photo';
import { cx } from '@/components/ui/cx';
import { Price } from '@/components/ui/price';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { tints } from '@/components/ui/tones';
import { homeMessages } from '@/i18n/messages/home';
import { useMessages } from '@/i18n/use-messages';
import { useColumnWidth } from '@/theme/layout';
import { useReducedMotion } from '@/theme/use-reduced-motion';

const turnEveryMs = 4_500;

function DealBanner({ product }: { product: Product }): ReactNode {
  const { soft } = tints[categoryTints[product.category]];
  return (
    <Tappable
      role="link"
      onPress={() => openProduct(product)}
      className={cx('mx-4 min-h-[164px] grow flex-row gap-2 rounded-3xl p-2', soft)}
    >
      <View className="flex-1 justify-center gap-1.5 py-1 ps-2.5">
        <SaleBadge product={product} className="self-start" />
        <Text variant="subheading" numberOfLines={2}>
          {product.title}
        </Text>
        <Price
          minor={product.effectivePriceMinor}
          wasMinor={product.priceMinor}
          currency={product.currency}
          tone="ink"
        />
        <Text variant="micro" tone="muted" numberOfLines={1}>
          {product.seller.name}
        </Text>
      </View>
      <ProductPhoto product={product} className="w-[44%] rounded-[18px]" />
    </Tappable>
  );
}

/** Turns by itself until the shopper takes over, by touch, keyboard or their motion setting. */
export function DealCarousel({ deals }: { deals: readonly Product[] }): ReactNode {
  const t = useMessages(homeMessages);
  const width = useColumnWidth();
  const [turns, setTurns] = useState(0);
  const [takenOver, setTakenOver] = useState(false);
  const reducedMotion = useReducedMotion();
  const turning = useIsFocused() && !reducedMotion && !takenOver;
  useEffect(() => {
    if (!turning) return undefined;
    const timer = setInterval(() => setTurns((count) => count + 1), turnEveryMs);
    return () => clearInterval(timer);
  }, [turning]);

  if (deals.length === 0) return null;
  const index = turns % deals.length;
  const takeOver = (): void => setTakenOver(true);
  return (
    <View
      role="group"
      aria-label={t('featured')}
      onTouchStart={takeOver}
      onFocus={takeOver}
      className="-mx-4 gap-2.5"
    >
      <Pager
        items={deals}
        width={width}
        index={index}
        onSwipe={(page) => {
          takeOver();
          setTurns(page);
        }}
        renderItem={(product, page) => (
          <Eased style={{ flexGrow: 1, transform: [{ scale: page === index ? 1 : 0.94 }] }}>
            <DealBanner product={product} />
          </Eased>
        )}
      />
      <Dots count={deals.length} index={index} />
    </View>
  );
}
