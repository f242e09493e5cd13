import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { tabBarHeight, useTabBarLift } from '@/components/ui/bottom-room';
import { cx } from '@/components/ui/cx';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useCartCount } from '@/stores/cart';
import { shadows } from '@/theme/layout';
import { useScheme } from '@/theme/use-theme';
import { TabButton } from './tab-button';

const tabs = [
  { name: 'index', icon: 'home', label: 'tabHome' },
  { name: 'categories', icon: 'grid', label: 'tabCategories' },
  { name: 'cart', icon: 'bag-handle', label: 'tabCart' },
  { name: 'orders', icon: 'receipt', label: 'tabOrders' },
  { name: 'account', icon: 'person', label: 'tabAccount' },
] as const;

const frosted = Platform.OS === 'ios';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useMessages(commonMessages);
  const scheme = useScheme();
  const cartCount = useCartCount();
  const bottom = useTabBarLift();
  const current = state.routes[state.index]?.name;

  const open = (name: string): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current) navigation.navigate(name);
  };

  return (
    <View
      className="absolute inset-x-3 rounded-full"
      style={[shadows.floating, { bottom, height: tabBarHeight }]}
    >
      <View className="flex-1 overflow-hidden rounded-full border border-line">
        {frosted && <BlurView intensity={90} tint={scheme} style={StyleSheet.absoluteFill} />}
        <View
          role="tablist"
          className={cx('flex-1 flex-row px-1.5', frosted ? 'bg-card/80' : 'bg-card')}
        >
          {tabs.map(({ name, icon, label }) => (
            <TabButton
              key={name}
              icon={icon}
              label={t(label)}
              badge={name === 'cart' ? cartCount : 0}
              selected={name === current}
              onPress={() => open(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
