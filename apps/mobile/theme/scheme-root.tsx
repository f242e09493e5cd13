import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { Appearance, View } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { palettes, type Scheme } from './palette';
import { colorVariables } from './variables';

export interface SchemeRootProps {
  scheme: Scheme;
  children: ReactNode;
}

/** Gives the classes their colours, and the keyboard and system dialogs their scheme. */
export function SchemeRoot({ scheme, children }: SchemeRootProps): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  return (
    <View className="flex-1" style={vars(colorVariables(scheme))}>
      {children}
    </View>
  );
}
