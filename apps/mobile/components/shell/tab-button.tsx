import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { CountDot } from '@/components/ui/count-dot';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useNativeDriver } from '@/theme/motion';
import { useReducedMotion } from '@/theme/use-reduced-motion';
import { useColors } from '@/theme/use-theme';

/** Springs open behind the chosen tab's icon. */
function Pill(): ReactNode {
  const backgroundColor = useColors().brandTint;
  const reduced = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(reduced ? 1 : 0.5));
  useEffect(() => {
    const spring = Animated.spring(scaleX, {
      toValue: 1,
      damping: 16,
      stiffness: 380,
      useNativeDriver,
    });
    spring.start();
    return () => spring.stop();
  }, [scaleX]);
  const look = { backgroundColor, borderRadius: 15, transform: [{ scaleX }] };
  return <Animated.View style={[StyleSheet.absoluteFill, look]} />;
}

interface TabButtonProps {
  icon: 'home' | 'grid' | 'bag-handle' | 'receipt' | 'person';
  label: string;
  badge: number;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, badge, selected, onPress }: TabButtonProps): ReactNode {
  const tone = selected ? 'brand' : 'muted';
  return (
    <Tappable
      role="tab"
      label={badge > 0 ? `${label} (${badge})` : label}
      aria-selected={selected}
      onPress={onPress}
      className="grow items-center justify-center"
    >
      <View className="h-[30px] w-[52px] items-center justify-center">
        {selected && <Pill />}
        <Icon name={selected ? icon : `${icon}-outline`} size={21} tone={tone} />
        <CountDot count={badge} className="-top-0.5 end-1" />
      </View>
      <Text variant="micro" bold tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Tappable>
  );
}
