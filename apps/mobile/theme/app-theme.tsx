import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { palettes } from './palette';
import { SchemeRoot } from './scheme-root';
import { SchemeContext } from './use-theme';

const navigationThemes = { light: DefaultTheme, dark: DarkTheme };

/** Follows the system's light or dark setting, unless the user chose one. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? system : appearance;
  const base = navigationThemes[scheme];
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider
        value={{ ...base, colors: { ...base.colors, background: palettes[scheme].page } }}
      >
        <SchemeRoot scheme={scheme}>{children}</SchemeRoot>
      </ThemeProvider>
    </SchemeContext>
  );
}
