import type { CategoryCount } from '@city-market/core/api/catalogue';
import { shelfName } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchLink } from '@/components/search/search-link';
import { Card } from '@/components/ui/card';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { tints } from '@/components/ui/tones';
import { useCategories } from '@/hooks/categories';
import { commonMessages } from '@/i18n/messages/common';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { useColumnWidth } from '@/theme/layout';
import { openShelf } from './open-shelf';
import { ShelfPicture } from './shelf-picture';
import { categoryTints, ShelfTile } from './shelf-tile';

const fourTilesFit = 360;

function CategoryCard({
  category: { id, count, subcategories },
}: {
  category: CategoryCount;
}): ReactNode {
  const t = useMessages(productMessages);
  const tileWidth = useColumnWidth() < fourTilesFit ? 'w-1/3' : 'w-1/4';
  return (
    <Card flush>
      <Tappable
        role="link"
        disabled={count === 0}
        onPress={() => openShelf(id)}
        className={cx('flex-row items-center gap-3 px-4 py-3', tints[categoryTints[id]].soft)}
      >
        <ShelfPicture shelf={id} size={48} />
        <View className="flex-1">
          <Text variant="heading">{shelfName(id)[useLanguage()]}</Text>
          <Text variant="caption">{t('products', { count })}</Text>
        </View>
        {count > 0 && <Icon name="chevron-forward" />}
      </Tappable>
      {count > 0 && (
        <View className="flex-row flex-wrap gap-y-3 px-1 py-4">
          {subcategories.map((shelf) => (
            <ShelfTile
              key={shelf.id}
              shelf={shelf.id}
              count={shelf.count}
              onPress={() => openShelf(shelf.id)}
              className={cx(tileWidth, 'px-1')}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export function CategoriesScreen(): ReactNode {
  const t = useMessages(commonMessages);
  const categories = useCategories();
  return (
    <Screen
      tab
      title={t('tabCategories')}
      headerContent={<SearchLink />}
      onRefresh={categories.refetch}
    >
      <QueryState query={categories}>
        {(items) => items.map((category) => <CategoryCard key={category.id} category={category} />)}
      </QueryState>
    </Screen>
  );
}
