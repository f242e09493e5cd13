import type { User } from '@city-market/core/api/accounts';
import type { Language } from '@city-market/core/language';
import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/shell/app-root';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { serve } from './server';

export const routesFolder = path.join(__dirname, '../../app');

export const shopper: User = {
  id: '0198c0de-0000-7000-8000-000000000001',
  role: 'shopper',
  phone: '+962790123456',
  email: null,
  name: 'Layla',
  country: 'JO',
  lang: 'en',
  points: 1250,
  sellerId: null,
  createdAt: '2027-01-06T09:00:00.000Z',
};

interface Visit {
  language?: Language;
  user?: User;
  welcomed?: boolean;
}

function prepare({ language = 'en', user, welcomed = true }: Visit) {
  usePreferences.setState({ language, country: 'JO', city: null, appearance: 'system', welcomed });
  if (!user) return;
  serve({ 'GET /me': { ...user, lang: language } });
  useSession.setState({ token: 'test-token' });
}

/** Lets answered requests reach the screen. The router's test library fakes the timers. */
export async function settle(rounds = 4) {
  for (let round = 0; round < rounds; round++) await act(() => jest.advanceTimersByTimeAsync(10));
}

/** Starts the whole app at an address. */
export async function openApp(initialUrl: string, visit: Visit = {}) {
  prepare(visit);
  const app = renderRouter(routesFolder, { initialUrl });
  await settle();
  return app;
}

/** Shows one component as the only screen of the app. */
export async function renderInApp(ui: ReactElement, visit: Visit = {}) {
  prepare(visit);
  const Layout = () => (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </AppRoot>
  );
  const app = renderRouter({ _layout: Layout, index: () => ui });
  await settle();
  return app;
}
