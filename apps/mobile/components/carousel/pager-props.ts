import type { ReactElement } from 'react';

export interface PagerProps<Item> {
  items: readonly Item[];
  width: number;
  index: number;
  /** Called when a swipe, and never the `index` prop, has turned the page. */
  onSwipe: (index: number) => void;
  renderItem: (item: Item, index: number) => ReactElement;
}
