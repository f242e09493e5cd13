import type { ReactNode } from 'react';
import type { SwipeDownProps } from './swipe-down';

/** In a browser, swiping down belongs to the page. */
export function SwipeDown({ children }: SwipeDownProps): ReactNode {
  return children;
}
