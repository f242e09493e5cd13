import type { ReactNode } from 'react';
import { View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { serverUrl } from '@/services/server-url';
import type { PhotoZoomProps } from './photo-zoom-props';

export function PhotoZoom({ photos, firstIndex, onClose }: PhotoZoomProps): ReactNode {
  const t = useMessages(commonMessages);
  const { top } = useSafeAreaInsets();
  return (
    <ImageViewing
      visible
      images={photos.map((path) => ({ uri: serverUrl(path) }))}
      imageIndex={firstIndex}
      onRequestClose={onClose}
      // The library's own close button has no label.
      HeaderComponent={() => (
        <View className="items-end px-4" style={{ paddingTop: top + 8 }}>
          <IconButton icon="close" variant="overlay" label={t('close')} onPress={onClose} />
        </View>
      )}
    />
  );
}
