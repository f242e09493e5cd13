import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, I18nManager, View } from 'react-native';
import { useReducedMotion } from '@/theme/use-reduced-motion';
import type { PagerProps } from './pager-props';

/** Pages that a finger turns sideways, in the direction of reading. */
export function Pager<Item>({
  items,
  width,
  index,
  onSwipe,
  renderItem,
}: PagerProps<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: index * width, animated });
  }, [index, width, animated]);
  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={(_, position) => String(position)}
      getItemLayout={(_, position) => ({
        index: position,
        length: width,
        offset: position * width,
      })}
      renderItem={(page) => <View style={{ width }}>{renderItem(page.item, page.index)}</View>}
      onMomentumScrollEnd={({ nativeEvent }) => {
        // The event measures from the left edge, while FlatList's offsets are from the start.
        const fromLeft = Math.round(nativeEvent.contentOffset.x / width);
        const page = I18nManager.isRTL ? items.length - 1 - fromLeft : fromLeft;
        if (page !== index) onSwipe(page);
      }}
    />
  );
}
