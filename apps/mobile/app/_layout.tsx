import '@/theme/global.css';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/shell/app-root';
import { Guard } from '@/components/shell/guard';
import { useReducedMotion } from '@/theme/use-reduced-motion';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export default function RootLayout(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <AppRoot>
      <Stack
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, children }) => <Guard route={route}>{children}</Guard>}
      >
        <Stack.Screen name="(shopper)/(tabs)" />
      </Stack>
    </AppRoot>
  );
}
