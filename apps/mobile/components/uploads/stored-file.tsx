import { documentPrefix, isPdf, photoOf } from '@city-market/core/photos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { authHeaders } from '@/services/api';
import { serverUrl } from '@/services/server-url';

interface StoredFileProps {
  path: string;
  /** Shows the whole picture at full size, rather than a cropped thumbnail. */
  whole?: boolean;
  className: string;
}

/** An uploaded photo or document. Documents are private, so they are never cached on disk. */
export function StoredFile({ path, whole = false, className }: StoredFileProps): ReactNode {
  const fit = whole ? 'contain' : 'cover';
  if (!path.startsWith(documentPrefix)) {
    const { fullPath, cardPath, thumbhash } = photoOf(path);
    return (
      <Photo
        path={whole ? fullPath : cardPath}
        placeholder={thumbhash}
        fit={fit}
        className={className}
      />
    );
  }
  return (
    <View className={cx('items-center justify-center overflow-hidden bg-raised', className)}>
      {isPdf(path) ? (
        <>
          <Icon name="document-text" size={32} tone="muted" />
          <Text variant="micro" bold>
            PDF
          </Text>
        </>
      ) : (
        <Image
          source={{ uri: serverUrl(path), headers: authHeaders() }}
          cachePolicy="memory"
          contentFit={fit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
