import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const tabBarHeight = 62;
const breathingRoom = 16;

/** What a screen's content ends above. */
export const BottomEdgeContext = createContext<'homeBar' | 'tabBar' | 'footer'>('homeBar');

/** How far the tab bar floats above the bottom of the window. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The padding that lets the end of a scroll view clear whatever floats over it. */
export function useBottomRoom(): number {
  const covered = {
    homeBar: useSafeAreaInsets().bottom,
    tabBar: useTabBarLift() + tabBarHeight,
    footer: 0,
  };
  return covered[use(BottomEdgeContext)] + breathingRoom;
}
