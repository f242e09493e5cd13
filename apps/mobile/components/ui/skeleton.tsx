import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useNativeDriver } from '@/theme/motion';
import { useReducedMotion } from '@/theme/use-reduced-motion';
import { useColors } from '@/theme/use-theme';
import { Card } from './card';
import { cx } from './cx';

const pulse = { inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] };

interface SkeletonProps {
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ className, style }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().line;
  const reduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (reduced) return undefined;
    const beat = { toValue: 1, duration: 1200, isInteraction: false, useNativeDriver };
    const loop = Animated.loop(Animated.timing(phase, beat));
    loop.start();
    return () => loop.stop();
  }, [phase, reduced]);
  return (
    <View className={cx('overflow-hidden', className)} style={style}>
      <Animated.View style={{ flex: 1, backgroundColor, opacity: phase.interpolate(pulse) }} />
    </View>
  );
}

export function SkeletonRows({
  count = 4,
  className,
}: {
  count?: number;
  className?: string;
}): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={cx('gap-3', className)}
    >
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-14 w-14 rounded-2xl" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/4 rounded-lg" />
            <Skeleton className="h-3 w-2/5 rounded-lg" />
          </View>
        </Card>
      ))}
    </View>
  );
}
