import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '@/theme/use-reduced-motion';

/** A view that glides to each new style, on the interface thread. */
export function Eased({ style, ...props }: ViewProps & { style: ViewStyle }): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : 280;
  return (
    <Animated.View {...props} style={[style, { transitionProperty: 'all', transitionDuration }]} />
  );
}
