import { router, type Href } from 'expo-router';
import { toast } from '@/components/ui/toast';
import { noticeMessages } from '@/i18n/messages/notices';
import { translator } from '@/i18n/translator';
import { usePreferences } from '@/stores/preferences';
import type { Notice } from './push/notices';

// In a browser news arrives as toasts, which need no permission and leave nothing behind.

export async function notify({ title, body, href }: Notice): Promise<void> {
  const { pathname } = window.location;
  // A conversation that was just started carries on at the address it started from.
  const inNewConversation = pathname === '/support/new' && href.startsWith('/support/');
  if (pathname === href || inNewConversation) return;
  const label = translator(noticeMessages, usePreferences.getState().language)('open');
  toast.info(`${title}: ${body}`, { label, onPress: () => router.push(href as Href) });
}

export async function askToNotify(): Promise<void> {}

export async function dismissNotifications(): Promise<void> {}

export function watchNotifications(): () => void {
  return () => {};
}
