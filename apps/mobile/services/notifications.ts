import * as Notifications from 'expo-notifications';
import { router, type Href } from 'expo-router';
import { AppState } from 'react-native';
import { noticeMessages } from '@/i18n/messages/notices';
import { translator } from '@/i18n/translator';
import { useLive } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import type { Notice } from './push/notices';

const channelId = 'updates';

function notePermission(answer: Notifications.NotificationPermissionsStatus): void {
  // Android reports a permission that was never asked for as denied.
  const open = answer.canAskAgain && useLive.getState().permission !== 'denied';
  const withheld = open ? 'undetermined' : 'denied';
  useLive.setState({ permission: answer.granted ? 'granted' : withheld });
}

/** Android shows its permission dialog only once a channel exists. Elsewhere this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: translator(noticeMessages, usePreferences.getState().language)('channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askToNotify(): Promise<void> {
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  useLive.setState({ permission: granted ? 'granted' : 'denied' });
}

export async function notify({ subject, title, body, href }: Notice): Promise<void> {
  if (useLive.getState().permission !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    // Later news of the same subject takes the earlier one's place.
    identifier: subject,
    content: { title, body, data: { href }, sound: true },
    trigger: { channelId },
  });
}

/** Takes the last person's news out of the notification tray. */
export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

function openSubject(response: Notifications.NotificationResponse | null): void {
  const href = response?.notification.request.content.data?.href;
  if (typeof href !== 'string') return;
  Notifications.clearLastNotificationResponse();
  router.push(href as Href);
}

/** Follows the permission, and opens the subject of a tapped notification. */
export function watchNotifications(): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const readPermission = (): void => void Notifications.getPermissionsAsync().then(notePermission);
  readPermission();
  openSubject(Notifications.getLastNotificationResponse());
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(openSubject),
    AppState.addEventListener('change', readPermission),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
