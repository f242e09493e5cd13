import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { applyDirection } from '@/i18n/apply-direction';
import { useIsRtl, useLanguage } from '@/stores/preferences';
import { directionProps } from '@/theme/direction';
import { maxColumnWidth, shadows } from '@/theme/layout';
import { useScheme } from '@/theme/use-theme';

/** The app's surface, in the language's direction, and centred in a window wider than a phone. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const isRtl = useIsRtl();
  const scheme = useScheme();
  useLayoutEffect(() => void applyDirection(language), [language]);
  return (
    <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 items-center bg-raised" {...directionProps(isRtl)}>
        <View
          className="w-full flex-1 overflow-hidden bg-page"
          style={[shadows.card, { maxWidth: maxColumnWidth }]}
        >
          {children}
        </View>
      </View>
    </LocaleProvider>
  );
}
