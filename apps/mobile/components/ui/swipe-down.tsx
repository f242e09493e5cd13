import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

export interface SwipeDownProps {
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeDown({ onSwipe, children }: SwipeDownProps): ReactNode {
  const fling = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onSwipe());
  return (
    // On Android a modal is its own window, which needs its own gesture root.
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={fling}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
