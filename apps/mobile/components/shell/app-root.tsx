import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppServices } from '@/components/app-services';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { OverlayHost } from '@/components/ui/overlay-host';
import { useLanguageOnAccount } from '@/hooks/locale';
import { useHydrated } from '@/stores/personal';
import { usePreferences } from '@/stores/preferences';
import { AppTheme } from '@/theme/app-theme';
import { useFontsReady } from '@/theme/use-fonts-ready';
import { Column } from './column';
import { OfflineFrame } from './offline-frame';

void preventAutoHideAsync();

function Started(): null {
  useLanguageOnAccount();
  useEffect(() => hide(), []);
  return null;
}

/** Everything a screen relies on. The splash stays until all of it is ready. */
export function AppRoot({ children }: { children: ReactNode }): ReactNode {
  const fontsReady = useFontsReady();
  const preferencesRead = useHydrated(usePreferences);
  if (!fontsReady || !preferencesRead) return null;
  return (
    <AppTheme>
      <KeyboardProvider>
        <Column>
          <AppServices>
            <Started />
            <OfflineFrame>{children}</OfflineFrame>
            <OverlayHost />
          </AppServices>
        </Column>
      </KeyboardProvider>
    </AppTheme>
  );
}
