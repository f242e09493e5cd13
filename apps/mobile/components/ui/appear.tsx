import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';
import { useNativeDriver } from '@/theme/motion';
import { useReducedMotion } from '@/theme/use-reduced-motion';

interface AppearProps {
  /** How far below its place it starts. */
  rise: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides into place when it mounts. */
export function Appear({ rise, style, children }: AppearProps): ReactNode {
  const reduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reduced ? 0 : rise));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing,
      useNativeDriver,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
