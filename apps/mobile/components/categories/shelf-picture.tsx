import type { ShelfId } from '@city-market/core/taxonomy';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { shelfPictures } from './shelf-pictures';

export function ShelfPicture({ shelf, size }: { shelf: ShelfId; size: number }): ReactNode {
  return (
    <Image
      source={shelfPictures[shelf]}
      accessible={false}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
