import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { noticeMessages } from '@/i18n/messages/notices';
import { useMessages } from '@/i18n/use-messages';
import { askToNotify } from '@/services/notifications';
import { useLive } from '@/stores/live';

/** Gives the reason before the system asks, at a moment when notifications are plainly useful. */
export function NotificationInvite(props: { audience: 'shopper' | 'seller' }): ReactElement | null {
  const t = useMessages(noticeMessages);
  const permission = useLive((live) => live.permission);
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      tint="info"
      title={t('inviteTitle')}
      action={{ label: t('inviteAction'), onPress: () => void askToNotify() }}
    >
      {t(`invite_${props.audience}`)}
    </Notice>
  );
}
