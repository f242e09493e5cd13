import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsRtl } from '@/stores/preferences';
import { useReducedMotion } from '@/theme/use-reduced-motion';
import type { PagerProps } from './pager-props';

/** A browser reports no end of a swipe, and counts offsets below zero from right to left. */
export function Pager<Item>({
  items,
  width,
  index,
  onSwipe,
  renderItem,
}: PagerProps<Item>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const step = useIsRtl() ? -width : width;
  useEffect(() => {
    scroller.current?.scrollTo({ x: index * step, animated });
  }, [index, step, animated]);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        const page = Math.round(Math.abs(nativeEvent.contentOffset.x) / width);
        clearTimeout(settling.current);
        if (page !== index) settling.current = setTimeout(() => onSwipe(page), 150);
      }}
    >
      {items.map((item, position) => (
        <View key={position} className="grow" style={{ width }}>
          {renderItem(item, position)}
        </View>
      ))}
    </ScrollView>
  );
}
