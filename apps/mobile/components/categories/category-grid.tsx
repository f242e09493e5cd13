import type { CategoryCount } from '@city-market/core/api/catalogue';
import { categoryIds } from '@city-market/core/taxonomy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { openShelf } from './open-shelf';
import { ShelfTile, Tile } from './shelf-tile';

interface CategoryGridProps {
  counts?: readonly CategoryCount[];
  city?: string;
}

/** The seven categories and the deals, in two rows. */
export function CategoryGrid({ counts, city }: CategoryGridProps): ReactNode {
  const t = useMessages(productMessages);
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {categoryIds.map((id) => (
        <ShelfTile
          key={id}
          shelf={id}
          count={counts?.find((category) => category.id === id)?.count}
          onPress={() => openShelf(id, city)}
          className="w-1/4"
        />
      ))}
      <Tile
        label={t('deals')}
        tint="danger"
        onPress={() => router.push({ pathname: '/deals', params: { city } })}
        className="w-1/4"
      >
        <Icon name="pricetags" size={32} tone="danger" />
      </Tile>
    </View>
  );
}
