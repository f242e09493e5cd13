import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';

/** Puts the offline banner above every screen. It takes the status bar's margin over from them. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const t = useMessages(commonMessages);
  const online = useOnline();
  const insets = useSafeAreaInsets();
  return (
    <>
      {!online && (
        <View role="status" className="bg-black" style={{ paddingTop: insets.top }}>
          <StatusBar style="light" />
          <View className="flex-row items-center justify-center gap-2 px-4 py-1.5">
            <Icon name="cloud-offline-outline" size={16} tone="white" />
            <Text variant="caption" bold tone="white" className="shrink">
              {t('offline')}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
