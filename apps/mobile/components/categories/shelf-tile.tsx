import { categoryOf, shelfName, type CategoryId, type ShelfId } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { cx } from '@/components/ui/cx';
import { withCount } from '@/components/ui/option';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { tints, type Tint } from '@/components/ui/tones';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/stores/preferences';
import { ShelfPicture } from './shelf-picture';

export const categoryTints: Readonly<Record<CategoryId, Tint>> = {
  electronics: 'info',
  fashion: 'accent',
  beauty: 'danger',
  groceries: 'brand',
  home: 'warning',
  pharmacy: 'info',
  other: 'gold',
};

interface TileProps extends Pick<PressableProps, 'role' | 'className' | 'disabled'> {
  label: string;
  count?: number;
  /** Given only to a tile that can be ticked. */
  checked?: boolean;
  onPress: () => void;
}

export function Tile({
  label,
  count,
  checked,
  tint,
  className,
  children,
  ...props
}: TileProps & { tint: Tint; children: ReactNode }): ReactNode {
  const format = useFormat();
  return (
    <Tappable
      role={checked === undefined ? 'link' : 'checkbox'}
      aria-checked={checked}
      label={withCount(label, count)}
      {...props}
      className={cx('items-center gap-1', className)}
    >
      <View
        className={cx(
          'h-16 w-16 items-center justify-center rounded-[22px] border-2',
          tints[tint].soft,
          checked ? 'border-brand' : 'border-transparent',
        )}
      >
        {children}
      </View>
      <View className="max-w-full">
        <Text
          variant="micro"
          bold
          tone={checked ? 'brand' : 'ink'}
          align="center"
          numberOfLines={2}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="micro" tone="muted" align="center">
            {format.number(count)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

/** An empty shelf is shown, so the shopper knows it exists, but leads nowhere. */
export function ShelfTile({
  shelf,
  ...tile
}: Omit<TileProps, 'label'> & { shelf: ShelfId }): ReactNode {
  return (
    <Tile
      {...tile}
      label={shelfName(shelf)[useLanguage()]}
      tint={categoryTints[categoryOf(shelf)]}
      disabled={tile.count === 0 && !tile.checked}
    >
      <ShelfPicture shelf={shelf} size={42} />
    </Tile>
  );
}
