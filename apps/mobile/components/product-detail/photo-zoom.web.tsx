import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { commonMessages } from '@/i18n/messages/common';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useMessages } from '@/i18n/use-messages';
import { serverUrl } from '@/services/server-url';
import type { PhotoZoomProps } from './photo-zoom-props';

/** The phone's viewer has no web build. Here the browser's own scrolling pans an enlarged photo. */
export function PhotoZoom({ photos, firstIndex, onClose }: PhotoZoomProps): ReactNode {
  const t = useMessages(productDetailMessages);
  const common = useMessages(commonMessages);
  const [index, setIndex] = useState(firstIndex);
  const [enlarged, setEnlarged] = useState(false);
  const image = useRef<HTMLImageElement>(null);
  useEffect(() => {
    image.current?.scrollIntoView({ block: 'center', inline: 'center' });
  }, [enlarged]);

  const label = t('photo', { number: index + 1, total: photos.length });
  const size = enlarged ? '250%' : '100%';
  const turn = (by: number): void => setIndex((index + by + photos.length) % photos.length);
  return (
    <Scrim label={t('photos')} onClose={onClose} className="bg-black">
      <View className="z-10 flex-row items-center gap-1 px-4 py-2.5">
        <IconButton icon="close" variant="header" label={common('close')} onPress={onClose} />
        <Text tone="white" align="center" aria-live="polite" className="flex-1">
          {label}
        </Text>
        <IconButton
          icon={enlarged ? 'contract-outline' : 'expand-outline'}
          variant="header"
          label={t(enlarged ? 'zoomOut' : 'zoomIn')}
          onPress={() => setEnlarged(!enlarged)}
        />
      </View>
      <div tabIndex={0} style={{ flex: 1, overflow: 'auto', position: 'relative' }}>
        <img
          ref={image}
          alt={label}
          src={serverUrl(photos[index] ?? '')}
          onDoubleClick={() => setEnlarged(!enlarged)}
          style={{ width: size, maxWidth: size, minHeight: '100%', objectFit: 'contain' }}
        />
      </div>
      {photos.length > 1 && (
        <View className="flex-row justify-center gap-6 py-4">
          <IconButton
            icon="chevron-back"
            variant="header"
            label={t('previousPhoto')}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="header"
            label={t('nextPhoto')}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </Scrim>
  );
}
