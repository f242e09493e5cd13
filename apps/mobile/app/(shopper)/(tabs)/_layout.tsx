import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/tab-bar';
import { usePreferences } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';

export default function TabsLayout(): ReactNode {
  const welcomed = usePreferences((preferences) => preferences.welcomed);
  const signedIn = useSignedIn();
  // A link goes straight to its subject. Only Home waits for the welcome.
  const atHome = usePathname() === '/';
  if (atHome && !welcomed && !signedIn) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
