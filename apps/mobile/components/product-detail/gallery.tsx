import type { Product } from '@city-market/core/api/catalogue';
import { photoOf } from '@city-market/core/photos';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pager } from '@/components/carousel/pager';
import { ProductPhoto } from '@/components/products/product-photo';
import { cx } from '@/components/ui/cx';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/tappable';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useMessages } from '@/i18n/use-messages';
import { serverUrl } from '@/services/server-url';
import { useColumnWidth } from '@/theme/layout';
import { PhotoZoom } from './photo-zoom';

/** The card's photo is already on the device, so it shows while the full one loads over it. */
function SharpeningPhoto({ path, height }: { path: string; height: number }): ReactNode {
  const { cardPath, fullPath, thumbhash } = photoOf(path);
  return (
    <>
      <Photo path={cardPath} placeholder={thumbhash} style={{ height }} />
      <Image
        source={{ uri: serverUrl(fullPath) }}
        accessible={false}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

export function Gallery({ product, height }: { product: Product; height: number }): ReactNode {
  const t = useMessages(productDetailMessages);
  const width = useColumnWidth();
  const [index, setIndex] = useState(0);
  const [zoomed, setZoomed] = useState<number>();
  const { photos } = product;
  const total = photos.length;
  if (total === 0) {
    return (
      <View style={{ height }}>
        <ProductPhoto product={product} className="flex-1" />
      </View>
    );
  }
  return (
    <View>
      <Pager
        items={photos}
        width={width}
        index={index}
        onSwipe={setIndex}
        renderItem={(path, page) => (
          <Tappable label={t('zoom', { number: page + 1, total })} onPress={() => setZoomed(page)}>
            <SharpeningPhoto path={path} height={height} />
          </Tappable>
        )}
      />
      {total > 1 && (
        <View
          role="radiogroup"
          aria-label={t('photos')}
          pointerEvents="box-none"
          className="absolute bottom-8 w-full flex-row flex-wrap gap-1 px-4"
        >
          {photos.map((path, page) => (
            <Tappable
              key={path}
              role="radio"
              aria-checked={page === index}
              label={t('photo', { number: page + 1, total })}
              onPress={() => setIndex(page)}
              className={cx(
                'rounded-[14px] border-2',
                page === index ? 'border-brand' : 'border-card',
              )}
            >
              <Photo path={photoOf(path).cardPath} className="h-10 w-10 rounded-xl" />
            </Tappable>
          ))}
        </View>
      )}
      {zoomed !== undefined && (
        <PhotoZoom photos={photos} firstIndex={zoomed} onClose={() => setZoomed(undefined)} />
      )}
    </View>
  );
}
