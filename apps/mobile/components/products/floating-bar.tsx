import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Eased } from '@/components/carousel/eased';
import { BackButton, HeaderGradient } from '@/components/ui/header';
import { Text } from '@/components/ui/text';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export function useScrolledPast(offset: number): [boolean, ScrollHandler] {
  const [past, setPast] = useState(false);
  return [past, ({ nativeEvent }) => setPast(nativeEvent.contentOffset.y > offset)];
}

interface FloatingBarProps {
  title: string;
  /** Once the page's own top has scrolled away, the bar takes a ground and shows the title. */
  solid: boolean;
  variant: 'header' | 'card';
  children: ReactNode;
}

/** Back and a page's actions, lying over its photo or banner. */
export function FloatingBar({ title, solid, variant, children }: FloatingBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const opacity = solid ? 1 : 0;
  return (
    <View
      pointerEvents="box-none"
      className="absolute top-0 z-10 w-full"
      style={{ paddingTop: top }}
    >
      <Eased
        pointerEvents={solid ? 'auto' : 'none'}
        style={{ ...StyleSheet.absoluteFill, opacity }}
      >
        <HeaderGradient className="flex-1 rounded-b-3xl">{null}</HeaderGradient>
      </Eased>
      <View pointerEvents="box-none" className="flex-row items-center gap-1 px-4 py-2.5">
        <BackButton variant={variant} />
        <View pointerEvents="none" className="flex-1 px-1.5">
          {solid && (
            <Text variant="subheading" tone="white" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
